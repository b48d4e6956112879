import { useDeferredValue } from 'react';

/** For what starts out of sight: the rest of a new screen shows without waiting for it. */
export const AfterFirstPaint = ({ children }) => useDeferredValue(true, false) && children;
