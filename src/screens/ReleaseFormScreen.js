import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../components/Form/DateRangeFields';
import { useReleaseForm } from '../components/Release/useReleaseForm';
import { useSaveRelease } from '../components/Release/useSaveRelease';
import { TimeboxFormScreen } from '../components/Timebox/TimeboxFormScreen';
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
export function ReleaseFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('release');
  const subtitle = useSubtitle(params);
  const form = useReleaseForm(params.releaseId);
  const saveRelease = useSaveRelease(params);

  return (
    <TimeboxFormScreen
      namespace="release"
      title={t(params.releaseId ? 'form.editTitle' : 'newRelease')}
      subtitle={subtitle}
      isNew={!params.releaseId}
      form={form}
      onSave={saveRelease}>
      <DateRangeFields
        range={form.range}
        endLabel={t('form.end')}
        suggestedEndDate={form.suggestedDueDate}
        dayLimits={LIMITS.releaseDays}
        onChange={form.updateRange}
      />
    </TimeboxFormScreen>
  );
}
