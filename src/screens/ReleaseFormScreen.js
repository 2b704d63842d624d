import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../components/Form/DateRangeFields';
import { useDiscardGuard } from '../components/Form/useDiscardGuard';
import { useReleaseForm } from '../components/Release/useReleaseForm';
import { useSaveRelease } from '../components/Release/useSaveRelease';
import { Button, FormScreen, InlineError, TextField } from '../components/ui';
import { LIMITS } from '../domain/validation';
import { useProject, useRelease } from '../hooks/useProjectData';

function useSubtitle({ planItemIds, sourceReleaseId }) {
  const { t } = useTranslation('release');
  const project = useProject();
  const sourceRelease = useRelease(sourceReleaseId);
  if (planItemIds) return t('sprint:form.planSubtitle', { count: planItemIds.length });
  return sourceRelease ? t('form.moveSubtitle', { name: sourceRelease.name }) : project?.name;
}

/** Creates a release, or edits the one in `releaseId`. `useSaveRelease` describes the params. */
export function ReleaseFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('release');
  const subtitle = useSubtitle(params);
  const form = useReleaseForm(params.releaseId);
  const saveRelease = useSaveRelease(params);
  const saveOnce = useDiscardGuard(form.hasChanges);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleSubmit() {
    setIsSubmitted(true);
    if (form.isValid) saveOnce(() => saveRelease(form));
  }

  return (
    <FormScreen
      title={t(params.releaseId ? 'form.editTitle' : 'newRelease')}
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
        range={form.range}
        endLabel={t('form.end')}
        suggestedEndDate={form.suggestedDueDate}
        dayLimits={LIMITS.releaseDays}
        onChange={form.updateRange}
      />
      <InlineError message={form.errors.release} />
      <Button label={t(params.releaseId ? 'common:save' : 'form.create')} onPress={handleSubmit} />
    </FormScreen>
  );
}
