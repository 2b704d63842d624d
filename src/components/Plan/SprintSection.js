import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../domain/dates';
import { buildSprintOptions, calculateSprintCapacity } from '../../domain/planning';
import { useItems, useSprints } from '../../hooks/useProjectData';
import { NewSprintButton } from '../Sprint/NewSprintButton';
import { Badge, OptionRow, Text } from '../ui';

/**
 * The sprints of the plan sheet, with "Move to backlog" and "New sprint".
 * @param {{selectedItems: object[], onSelect: (target: {sprintId: string | null}) => void}} props
 */
export function SprintSection({ selectedItems, onSelect }) {
  const { t } = useTranslation('plan');
  const sprints = useSprints();
  const options = buildSprintOptions({ sprints, items: useItems(), selectedItems });
  const capacity = calculateSprintCapacity(sprints);

  return (
    <>
      <Text role="heading" variant="label" color="secondaryText">
        {t('sprintSection')}
      </Text>
      {options.length === 0 && <Text color="secondaryText">{t('noSprints')}</Text>}
      {options.map((option) => (
        <SprintOption
          key={option.sprint.id}
          option={option}
          capacity={capacity}
          onPress={() => onSelect({ sprintId: option.sprint.id })}
        />
      ))}
      {selectedItems.some((item) => item.sprintId) && (
        <OptionRow
          icon="list"
          title={t('moveToBacklog')}
          subtitle={t('keepsPriority')}
          onPress={() => onSelect({ sprintId: null })}
        />
      )}
      <NewSprintButton planItemIds={selectedItems.map((item) => item.id)} />
    </>
  );
}

function SprintOption({ option, capacity, onPress }) {
  const { sprint, totalPoints, excessPoints, isCurrent } = option;
  const { t } = useTranslation('plan');
  const formatPoints = (count) => t('common:pointsShort', { count });
  const isActive = sprint.state === 'active';
  const period = isActive ? t('active') : formatDateRange(sprint.startDate, sprint.endDate);
  const load = capacity
    ? t('pointsOfCapacity', { points: totalPoints, capacity: formatPoints(capacity) })
    : formatPoints(totalPoints);
  const hasExcess = excessPoints > 0 && !isCurrent;

  return (
    <OptionRow
      icon={isActive ? 'play' : 'repeat'}
      title={sprint.name}
      subtitle={`${period} · ${load}`}
      isSelected={isCurrent}
      trailing={hasExcess && <Badge tone="amber" label={t('excess', { count: excessPoints })} />}
      accessibilityHint={
        hasExcess ? t('excessLabel', { points: formatPoints(excessPoints) }) : undefined
      }
      onPress={onPress}
    />
  );
}
