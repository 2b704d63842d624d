import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Returns the functions that describe a failed check or import in the user's words. */
export function useImportErrorMessage() {
  const { t, i18n } = useTranslation('import');
  const getErrorMessage = useErrorMessage();

  /** Whether the file is at fault, so that sending it again cannot help. */
  const isFileError = ({ code }) => i18n.exists(`import:errors.file.${code}`);

  function describeCheckError(error) {
    if (!isFileError(error)) return getErrorMessage(error);
    const { row, value, columns = [] } = error.body;
    return t(`errors.file.${error.code}`, { row, value, columns: columns.join(', ') });
  }

  // Without an answer from the server itself, the import may have been stored.
  const describeImportError = (error) =>
    error.code && error.status < 500 ? describeCheckError(error) : t('errors.interrupted');

  return { isFileError, describeCheckError, describeImportError };
}
