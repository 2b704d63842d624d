import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useConnectionPhase } from '../../hooks/useConnectionPhase';
import { useUnsavedTexts } from '../../hooks/useSyncState';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { UnsavedTextsSheet } from '../Sync/UnsavedTextsSheet';
import { Icon, Text, Touchable, useLatestCallback, useOverlay } from '../ui';

const PHASE_STYLES = {
  offline: { icon: 'cloud-off', tone: 'neutral' },
  unreachable: { icon: 'server', tone: 'neutral' },
  syncing: { icon: 'refresh-cw', tone: 'blue' },
  synced: { icon: 'check-circle', tone: 'green' },
  reconnected: { icon: 'check-circle', tone: 'green' },
};

// The banner does not scroll, so it scales less than the content under it.
const MAX_FONT_SCALE = 1.5;

function BannerRow({ icon, tone, message, actionLabel }) {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.row, actionLabel && styles.actionRow, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text
        variant="control"
        weight="semibold"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tone={tone}
        style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Text
          variant="control"
          weight="extrabold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tone={tone}>
          {actionLabel}
        </Text>
      )}
    </View>
  );
}

/** The outage row alone, for a screen that shows unsaved text itself. */
export function ConnectionRow() {
  const { t } = useTranslation('sync');
  const { phase, pendingCount } = useConnectionPhase();
  const isFocused = useIsFocused();
  const message = phase === 'idle' ? null : t(`banner.${phase}`, { count: pendingCount });

  // A change of phase is announced. A change of the count alone would interrupt every edit.
  const announceMessage = useLatestCallback(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceMessage(), [phase, announceMessage]);

  return message && <BannerRow {...PHASE_STYLES[phase]} message={message} />;
}

function UnsavedTextsRow() {
  const { t } = useTranslation('sync', { keyPrefix: 'unsaved' });
  const { openSheet } = useOverlay();
  const count = useUnsavedTexts().length;
  if (count === 0) return null;

  const message = t('banner', { count });
  return (
    <Touchable
      label={`${message}. ${t('review')}`}
      onPress={() => openSheet(<UnsavedTextsSheet />)}>
      <BannerRow icon="alert-circle" tone="red" message={message} actionLabel={t('review')} />
    </Touchable>
  );
}

/** Reports an outage with its pending changes, and typed text that was not saved. */
export const ConnectionBanner = memo(function ConnectionBanner() {
  return (
    <>
      <ConnectionRow />
      <UnsavedTextsRow />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  actionRow: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
