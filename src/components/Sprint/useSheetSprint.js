import { useEffect, useState } from 'react';

import { useSprint } from '../../hooks/useProjectData';
import { useOverlay } from '../ui';

/** Returns a sheet's sprint. If it is deleted, the sheet closes and keeps its content meanwhile. */
export function useSheetSprint(sprintId) {
  const { closeSheet } = useOverlay();
  const sprint = useSprint(sprintId);
  const [initialSprint] = useState(sprint);
  const isDeleted = !sprint;

  useEffect(() => {
    if (isDeleted) closeSheet();
  }, [isDeleted, closeSheet]);

  return sprint ?? initialSprint;
}
