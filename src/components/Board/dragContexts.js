import { createContext } from 'react';

/** The board's shared values and registries. Its identity never changes. */
export const DragControllerContext = createContext(null);

/** True from the lift until the dropped card has settled. */
export const IsDraggingContext = createContext(false);

/** The id of the enclosing DragList. */
export const ListIdContext = createContext(null);

/** The id of the enclosing DropZone, when that zone is sortable. */
export const SortableZoneIdContext = createContext(null);
