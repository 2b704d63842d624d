import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowerThan } from './useIsNarrowerThan';

// Below this width, four buttons leave too little room for a full-size title.
const REGULAR_MIN_WIDTH = 375;
const MAX_FONT_SCALE = 1.5;
const MAX_UNBROKEN_LENGTH = 16;

/** Makes "Planned · 18 – 29 Jan" wrap at a separator instead of inside one of its short parts. */
function preventInnerBreaks(subtitle) {
  return subtitle
    .split(' · ')
    .map((part) => (part.length <= MAX_UNBROKEN_LENGTH ? part.replaceAll(' ', '\u00A0') : part))
    .join('\u00A0· ');
}

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onBack] Adds the Back button.
 * @param {import('react').ReactNode} [props.leading] Drawn before the title.
 * @param {() => void} [props.onTitlePress] Makes the title a button with a chevron.
 * @param {() => void} [props.onSubtitlePress] The same, with the chevron after the subtitle.
 * @param {import('react').ReactNode} [props.actions] Icon buttons after the title.
 */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  onTitlePress,
  onSubtitlePress,
  actions,
}) {
  const { t } = useTranslation();
  const isCompact = useIsNarrowerThan(REGULAR_MIN_WIDTH);
  const onPress = onTitlePress ?? onSubtitlePress;
  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isCompact ? 'section' : 'title'}
          weight="extrabold"
          numberOfLines={isCompact ? 2 : 1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={18} />}
      </View>
      {subtitle ? (
        <View style={styles.titleRow}>
          <Text
            style={styles.title}
            variant="metadata"
            color="secondaryText"
            numberOfLines={isCompact ? 2 : 1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {preventInnerBreaks(subtitle)}
          </Text>
          {onSubtitlePress && <Icon name="chevron-down" size={14} color="secondaryText" />}
        </View>
      ) : null}
    </>
  );
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
      {leading}
      {onPress ? (
        <Touchable
          label={[title, subtitle].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={[styles.actions, isCompact && styles.compactActions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  compactHeader: { gap: spacing.sm, paddingHorizontal: spacing.md },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', marginRight: -6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  compactActions: { gap: spacing.xs },
});
