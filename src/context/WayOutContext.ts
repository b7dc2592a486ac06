import {createContext} from 'react';

/** Leaves a screen whose content does not exist. */
export const WayOutContext = createContext<(() => void) | undefined>(undefined);
