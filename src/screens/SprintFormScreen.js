import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../components/Form/DateRangeFields';
import { useDiscardGuard } from '../components/Form/useDiscardGuard';
import { useSaveSprint } from '../components/Sprint/useSaveSprint';
import { useSprintForm } from '../components/Sprint/useSprintForm';
import { Button, FormScreen, InlineError, TextField } from '../components/ui';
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
export function SprintFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('sprint');
  const subtitle = useSubtitle(params);
  const form = useSprintForm(params.sprintId);
  const saveSprint = useSaveSprint(params);
  const saveOnce = useDiscardGuard(form.hasChanges);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleSubmit() {
    setIsSubmitted(true);
    if (form.isValid) saveOnce(() => saveSprint(form));
  }

  return (
    <FormScreen
      title={t(params.sprintId ? 'form.editTitle' : 'newSprint')}
      subtitle={subtitle}
      onBack={() => navigation.goBack()}>
      <TextField
        label={t('form.name')}
        value={form.values.name}
        error={isSubmitted ? form.errors.name : null}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(name) => form.updateValues({ name })}
      />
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
      <InlineError message={form.errors.sprint} />
      <Button label={t(params.sprintId ? 'common:save' : 'form.create')} onPress={handleSubmit} />
    </FormScreen>
  );
}
