import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../components/Form/DateRangeFields';
import { useSaveSprint } from '../components/Sprint/useSaveSprint';
import { useSprintForm } from '../components/Sprint/useSprintForm';
import { TimeboxFormScreen } from '../components/Timebox/TimeboxFormScreen';
import { TextField } from '../components/ui';
import { LIMITS } from '../domain/validation';
import { useProject, useSprint } from '../hooks/useProjectData';

function useSubtitle({ planItemIds, closeSprintId }) {
  const { t } = useTranslation('sprint');
  const project = useProject();
  const closingSprint = useSprint(closeSprintId);
  if (planItemIds) return t('form.planSubtitle', { count: planItemIds.length });
  return closingSprint ? t('form.closeSubtitle', { name: closingSprint.name }) : project?.name;
}

/** Creates a sprint, or edits the one in `sprintId`. `useSaveSprint` describes the other params. */
export function SprintFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('sprint');
  const subtitle = useSubtitle(params);
  const form = useSprintForm(params.sprintId);
  const saveSprint = useSaveSprint(params);

  return (
    <TimeboxFormScreen
      namespace="sprint"
      title={t(params.sprintId ? 'form.editTitle' : 'newSprint')}
      subtitle={subtitle}
      isNew={!params.sprintId}
      form={form}
      onSave={saveSprint}>
      <DateRangeFields
        range={form.values}
        endLabel={t('dates.end')}
        dayLimits={LIMITS.sprintDays}
        onChange={form.updateValues}
      />
      <TextField
        multiline
        label={t('form.goal')}
        placeholder={t('form.goalPlaceholder')}
        value={form.values.goal}
        error={form.errors.goal}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(goal) => form.updateValues({ goal })}
      />
    </TimeboxFormScreen>
  );
}
