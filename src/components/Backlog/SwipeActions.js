import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Gradient, Icon, Text, Touchable } from '../ui';

export const SWIPE_ACTIONS_WIDTH = 172;

/** @param {{onMore: () => void, onPlan: () => void}} props */
export function SwipeActions({ onMore, onPlan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable label={t('more')} onPress={onMore} style={[styles.action, styles.more]}>
        <ActionContent icon="more-horizontal" label={t('more')} color="text" />
      </Touchable>
      <Touchable label={t('plan:title')} onPress={onPlan} style={[styles.action, styles.plan]}>
        <Gradient style={StyleSheet.absoluteFill} />
        <ActionContent icon="calendar" label={t('plan:title')} color="onPrimary" />
      </Touchable>
    </View>
  );
}

function ActionContent({ icon, label, color }) {
  return (
    <>
      <Icon name={icon} size={18} color={color} />
      <Text variant="control" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  more: { width: 64, backgroundColor: colors.fill },
  plan: { flex: 1, backgroundColor: colors.primary },
}));
