import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countImportedItems } from '../../domain/importReport';
import { useOpenBoard } from '../../hooks/useOpenBoard';
import { usePickFiles } from '../../hooks/usePickFiles';
import { Button, InlineError, useOverlay } from '../ui';
import { ImportActions } from './ImportActions';
import { ImportIntro } from './ImportIntro';
import { ImportProgress } from './ImportProgress';
import { ImportRefusal } from './ImportRefusal';
import { ImportReportList } from './ImportReportList';
import { useImport } from './useImport';
import { useImportErrorMessage } from './useImportErrorMessage';

// Android reports a CSV file under any of these, depending on the app that saved it.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/**
 * The steps of an import: choose a file, read its preview, confirm, and see the result.
 * @param {{projectId: string}} props
 */
export function ImportFlow({ projectId }) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const openBoard = useOpenBoard();
  const { showToast } = useOverlay();
  const { pickDocuments } = usePickFiles();
  const { isFileError, describeCheckError, describeImportError } = useImportErrorMessage();
  const { phase, file, report, error, uploadRatio, ...actions } = useImport(projectId);

  async function handlePick() {
    const [pickedFile] = await pickDocuments({ type: CSV_MIME_TYPES });
    if (pickedFile) actions.checkFile(pickedFile);
  }

  async function handleConfirm() {
    const outcome = await actions.confirmImport();
    if (navigation.isFocused()) return;
    const message = outcome.error
      ? describeImportError(outcome.error)
      : t('summary.done', { count: countImportedItems(outcome.report) });
    showToast({ message });
  }

  const pickAction = { label: t('actions.pickAnother'), onPress: handlePick };

  if (phase === 'idle') {
    return (
      <>
        <ImportIntro />
        <ImportActions action={{ ...pickAction, label: t('actions.pick'), icon: 'file-text' }} />
      </>
    );
  }
  if (phase === 'checking' || phase === 'importing') {
    return (
      <ImportProgress phase={phase} fileName={file.name} uploadRatio={uploadRatio}>
        {phase === 'checking' && (
          <Button variant="link" label={t('common:cancel')} onPress={actions.cancelCheck} />
        )}
      </ImportProgress>
    );
  }
  if (phase === 'refused') {
    const retryAction = { label: t('common:retry'), onPress: () => actions.checkFile(file) };
    return (
      <>
        <ImportRefusal
          title={t(isFileError(error) ? 'errors.title' : 'errors.checkFailed')}
          fileName={file.name}
          message={describeCheckError(error)}
        />
        <ImportActions action={pickAction} preferredAction={!isFileError(error) && retryAction} />
      </>
    );
  }

  const count = countImportedItems(report);
  const confirmAction = { label: t('actions.confirm', { count }), onPress: handleConfirm };
  const backlogAction = {
    label: t('actions.openBacklog'),
    worksOffline: true,
    onPress: () => openBoard('Backlog', { view: 'noSprint' }),
  };
  return (
    <>
      <ImportReportList report={report} fileName={file.name} isDone={phase === 'done'} />
      <ImportActions
        action={pickAction}
        preferredAction={phase === 'done' ? backlogAction : count > 0 && confirmAction}>
        <InlineError message={error && describeImportError(error)} />
      </ImportActions>
    </>
  );
}
