import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { splitSubtitle } from './splitSubtitle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowerThan } from './useIsNarrowerThan';

// Below this width, four buttons leave too little room for a full-size title.
const REGULAR_MIN_WIDTH = 375;
const MAX_FONT_SCALE = 1.5;
const MAX_TITLE_FONT_SCALE = 1.75;
// The width that the margins and four buttons take from the titles.
const CONTROLS_WIDTHS = { regular: 242, compact: 216 };
const SUBTITLE_CHARACTER_WIDTH = 5.45;

function Subtitle({ text, isCompact, hasChevron }) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - CONTROLS_WIDTHS[isCompact ? 'compact' : 'regular'];
  const characterWidth = SUBTITLE_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const lines = splitSubtitle(text, availableWidth / characterWidth);
  return (
    <View style={styles.titleRow}>
      <View style={styles.title}>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="metadata"
            color="secondaryText"
            // A single word, such as an email address, would wrap at an arbitrary letter.
            numberOfLines={index === lines.length - 1 && line.includes(' ') ? 2 : 1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {line}
          </Text>
        ))}
      </View>
      {hasChevron && <Icon name="chevron-down" size={14} color="secondaryText" />}
    </View>
  );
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
 * @param {boolean} [props.isDense] For three actions. A compact header then also narrows its margins.
 */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  onTitlePress,
  onSubtitlePress,
  actions,
  isDense,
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
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={18} />}
      </View>
      {subtitle ? (
        <Subtitle text={subtitle} isCompact={isCompact} hasChevron={Boolean(onSubtitlePress)} />
      ) : null}
    </>
  );
  return (
    <View
      style={[
        styles.header,
        isCompact && styles.compactHeader,
        isCompact && isDense && styles.denseHeader,
      ]}>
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
  compactHeader: { gap: spacing.sm },
  denseHeader: { paddingHorizontal: spacing.md },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', marginRight: -6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  compactActions: { gap: spacing.xs },
});
