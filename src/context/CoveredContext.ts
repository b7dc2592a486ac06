import {createContext} from 'react';

/** True while the lock hides the app. A modal is drawn above the lock, so it must hide itself. */
export const CoveredContext = createContext(false);
