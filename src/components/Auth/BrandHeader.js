import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Logo, Text } from '../ui';

// Below this window height, at the default font scale, the full header would push the form's
// button off the screen.
const MIN_FULL_HEIGHT = 700;

/** The logo and name, for use on a BrandBackdrop. */
export function BrandHeader() {
  const { t } = useTranslation('auth');
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_HEIGHT;

  return (
    <View style={isCompact && styles.compact}>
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
  );
}

const styles = StyleSheet.create({
  compact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { marginTop: spacing.lg },
});
