import { useDeferredValue } from 'react';

/** Mounts its children just after the rest of the screen, which is thus drawn sooner. */
export default function Later({ children }) {
  return useDeferredValue(true, false) && children;
}
