import { useTranslation } from 'react-i18next';

import { OpenFormButton } from '../Timebox/OpenFormButton';

/** The "New sprint" link of a sheet. Its props are the params of Sprint Form. */
export function NewSprintButton(formParams) {
  const { t } = useTranslation('sprint');
  return <OpenFormButton label={t('newSprint')} routeName="SprintForm" params={formParams} />;
}
