import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateSprintProgress } from '../../domain/progress';
import { spacing } from '../../theme';
import { PlanSheet } from '../Plan/PlanSheet';
import { Button, KeyboardBar, Text, useBackHandler, useOverlay } from '../ui';

/**
 * Totals the selected stories and plans them.
 * @param {{stories: object[], onClose: () => void}} props
 */
export function SelectionBar({ stories, onClose }) {
  const { t } = useTranslation('backlog');
  const { openSheet } = useOverlay();
  useBackHandler(true, onClose);

  const { totalPoints, unestimatedCount } = calculateSprintProgress(stories);
  const details = [t('selection.count', { count: stories.length })];
  if (unestimatedCount > 0) details.push(t('selection.unestimated', { count: unestimatedCount }));

  function openPlanSheet() {
    openSheet(<PlanSheet itemIds={stories.map((story) => story.id)} onPlanned={onClose} />);
  }

  return (
    <KeyboardBar>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.totals}>
          <Text variant="title">{t('common:points', { count: totalPoints })}</Text>
          <Text variant="metadata" color="secondaryText">
            {stories.length === 0 ? t('selection.prompt') : details.join(' · ')}
          </Text>
        </View>
        <Button
          icon="calendar"
          label={t('plan:title')}
          isDisabled={stories.length === 0}
          onPress={openPlanSheet}
          style={styles.button}
        />
      </View>
    </KeyboardBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totals: { flex: 1 },
  button: { maxWidth: '55%', paddingHorizontal: spacing.md },
});
