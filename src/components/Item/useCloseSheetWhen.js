import { useEffect } from 'react';

import { useOverlay } from '../ui';

/** Closes the open sheet once `isObsolete` is true, such as after its record is deleted. */
export function useCloseSheetWhen(isObsolete) {
  const { closeSheet } = useOverlay();

  useEffect(() => {
    if (isObsolete) closeSheet();
  }, [isObsolete, closeSheet]);
}
