import { useTranslation } from 'react-i18next';

import { useUnsavedTexts } from '../../hooks/useSyncState';
import { useCloseSheetWhen } from '../Item/useCloseSheetWhen';
import { SheetContent } from '../ui';
import { UnsavedTextCard } from './UnsavedTextCard';

/** Lists the open project's lost and refused text. It closes when none is left. */
export function UnsavedTextsSheet() {
  const { t } = useTranslation('sync', { keyPrefix: 'unsaved' });
  const unsavedTexts = useUnsavedTexts();

  useCloseSheetWhen(unsavedTexts.length === 0);

  return (
    <SheetContent title={t('title')} subtitle={t('subtitle')}>
      {unsavedTexts.map((unsavedText) => (
        <UnsavedTextCard key={unsavedText.id} unsavedText={unsavedText} />
      ))}
    </SheetContent>
  );
}
