import { useState } from 'react';

import { useCloseSheetWhen } from '../Item/useCloseSheetWhen';

/** Returns a sheet's record. If it is deleted, the sheet closes and keeps its content meanwhile. */
export function useSheetRecord(record) {
  const [initialRecord] = useState(record);

  useCloseSheetWhen(!record);

  return record ?? initialRecord;
}
