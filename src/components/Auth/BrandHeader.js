import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { radius, sizes, spacing, useTheme } from '../../theme';
import { Gradient, Logo, Text } from '../ui';

const ARC_RADII = [120, 165, 210, 255];
const ARCS_SIZE = 300;
// Below this window height the full header would push the form's button off the screen.
const MIN_FULL_HEIGHT = 700;

/** The logo and name on the brand gradient. It takes the height that the form under it leaves. */
export function BrandHeader() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_HEIGHT;

  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + spacing.xxl }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={ARCS_SIZE} height={ARCS_SIZE}>
          {ARC_RADII.map((arcRadius) => (
            <Circle
              key={arcRadius}
              cx={ARCS_SIZE + spacing.sm}
              cy={40}
              r={arcRadius}
              fill="none"
              stroke={colors.onPrimaryFill}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Logo size={isCompact ? sizes.touchTarget : undefined} />
        <Text
          variant={isCompact ? 'figure' : 'display'}
          color="onPrimary"
          maxFontSizeMultiplier={1.2}
          style={!isCompact && styles.name}>
          {t('appName')}
        </Text>
        {!isCompact && (
          <Text variant="section" weight="semibold" color="onPrimary">
            {t('tagline')}
          </Text>
        )}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    // The form's rounded corners overlap the gradient.
    marginBottom: -radius.sheet,
    paddingBottom: radius.sheet + spacing.xxl,
    overflow: 'hidden',
  },
  arcs: { position: 'absolute', top: 0, right: 0 },
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
  },
  compactContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { marginTop: spacing.lg },
});
