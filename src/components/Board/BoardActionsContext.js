import { createContext } from 'react';

/** What lanes and cards can do. The value is stable, so it never renders a lane again. */
export const BoardActionsContext = createContext(null);
