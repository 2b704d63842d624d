import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { sizes, spacing, useTheme } from '../../theme';
import { ToneTile } from '../Item/ToneTile';
import { Icon, Text, Touchable } from '../ui';

/**
 * One entry of a SettingsSection. A disabled one shows the reason instead of its subtitle.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} props.onPress
 * @param {boolean} [props.needsConnection] Disables the row while offline.
 * @param {string | null} [props.disabledReason]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export function SettingsRow({
  icon,
  title,
  subtitle,
  onPress,
  needsConnection,
  disabledReason,
  isDestructive,
  isLoading = false,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const reason = disabledReason ?? (needsConnection && !isOnline ? t('needsConnection') : null);
  const detail = reason ?? subtitle;
  // Touchable's disabled look would also dim the reason, which must stay readable.
  const dimmedStyle = reason && styles.dimmed;

  return (
    <Touchable
      label={[title, subtitle, reason].filter(Boolean).join(', ')}
      disabled={Boolean(reason) || isLoading}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.row}>
      <View style={dimmedStyle}>
        <ToneTile icon={icon} tone={isDestructive ? 'red' : 'neutral'} />
      </View>
      <View style={styles.texts}>
        <Text variant="cardTitle" color={isDestructive ? 'danger' : 'text'} style={dimmedStyle}>
          {title}
        </Text>
        {detail ? (
          <Text variant="metadata" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      {isLoading && <ActivityIndicator color={colors.accent} />}
      {!isLoading && !reason && <Icon name="chevron-right" size={18} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  dimmed: { opacity: 0.45 },
});
