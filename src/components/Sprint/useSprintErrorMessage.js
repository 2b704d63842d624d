import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Returns a function that explains a failed start, close or delete to the user. */
export function useSprintErrorMessage() {
  const { t } = useTranslation('sprint');
  const getErrorMessage = useErrorMessage();
  return (error) => t(`errors.${error.code}`, { defaultValue: '' }) || getErrorMessage(error);
}
