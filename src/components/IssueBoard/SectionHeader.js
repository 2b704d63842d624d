import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/**
 * Names a status inside a column. A press folds its issues away, to reach the section under it.
 * @param {{section: import('../../domain/issues').SectionRow, onToggle: (status: string) => void}} props
 */
export function SectionHeader({ section: { status, issueCount, isCollapsed }, onToggle }) {
  const { t } = useTranslation('issues');
  const name = t(`common:status.${status}`);
  return (
    <Touchable
      label={t('heading', { name, count: issueCount })}
      aria-expanded={!isCollapsed}
      disabled={issueCount === 0}
      hitSlop={(sizes.touchTarget - sizes.pill) / 2}
      onPress={() => onToggle(status)}
      style={styles.header}>
      <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.name}>
        {name} {issueCount}
      </Text>
      {issueCount > 0 && (
        <Icon
          name={isCollapsed ? 'chevron-right' : 'chevron-down'}
          size={16}
          color="secondaryText"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  name: { flex: 1 },
});
