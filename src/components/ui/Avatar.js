import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createStyles, radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/**
 * A person's photo or initials, or a dashed outline when `name` is absent. It is decorative.
 * @param {{name?: string | null, size?: number, colorIndex?: number, imageSource?: object | null}} props
 */
export function Avatar({ name, size = 28, colorIndex = 0, imageSource }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dimensions = { width: size, height: size };
  if (!name) {
    return (
      <View aria-hidden style={[styles.avatar, styles.unassigned, dimensions]}>
        <Icon name="user" size={size / 2} color="secondaryText" />
      </View>
    );
  }
  const backgroundColor = colors.avatars[colorIndex];
  return (
    <View aria-hidden style={[styles.avatar, dimensions, { backgroundColor }]}>
      <Text
        weight="extrabold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}>
        {getInitials(name)}
      </Text>
      {imageSource && (
        <Image
          source={imageSource}
          recyclingKey={imageSource.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  unassigned: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
}));
