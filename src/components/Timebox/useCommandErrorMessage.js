import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';

/**
 * Returns a function that explains a failed command on a sprint or a release to the user.
 * @param {'sprint' | 'release'} namespace
 */
export function useCommandErrorMessage(namespace) {
  const { t } = useTranslation(namespace);
  const getErrorMessage = useErrorMessage();
  return (error) => t(`errors.${error.code}`, { defaultValue: '' }) || getErrorMessage(error);
}
