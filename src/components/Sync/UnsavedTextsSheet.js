import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsavedTexts } from '../../hooks/useSyncState';
import { SheetContent, useOverlay } from '../ui';
import { UnsavedTextCard } from './UnsavedTextCard';

/** Lists the open project's lost and refused text. It closes when none is left. */
export function UnsavedTextsSheet() {
  const { t } = useTranslation('sync', { keyPrefix: 'unsaved' });
  const { closeSheet } = useOverlay();
  const unsavedTexts = useUnsavedTexts();
  const isEmpty = unsavedTexts.length === 0;

  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

  return (
    <SheetContent title={t('title')} subtitle={t('subtitle')}>
      {unsavedTexts.map((unsavedText) => (
        <UnsavedTextCard key={unsavedText.id} unsavedText={unsavedText} />
      ))}
    </SheetContent>
  );
}
