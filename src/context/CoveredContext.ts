import {createContext} from 'react';

/** True for screens that stay mounted, but hidden, under a sign-in prompt. */
export const CoveredContext = createContext(false);
