import { useTranslation } from 'react-i18next';

import { OpenFormButton } from '../Timebox/OpenFormButton';

/** The "New release" link of a sheet. Its props are the params of Release Form. */
export function NewReleaseButton(formParams) {
  const { t } = useTranslation('release');
  return <OpenFormButton label={t('newRelease')} routeName="ReleaseForm" params={formParams} />;
}
