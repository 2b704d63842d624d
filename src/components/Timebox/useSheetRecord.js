import { useEffect, useState } from 'react';

import { useOverlay } from '../ui';

/** Returns a sheet's record. If it is deleted, the sheet closes and keeps its content meanwhile. */
export function useSheetRecord(record) {
  const { closeSheet } = useOverlay();
  const [initialRecord] = useState(record);
  const isDeleted = !record;

  useEffect(() => {
    if (isDeleted) closeSheet();
  }, [isDeleted, closeSheet]);

  return record ?? initialRecord;
}
