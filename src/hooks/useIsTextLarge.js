import { useServices } from './useServices.js';

/** Whether the phone's text is so large that words need the full width rather than half of it. */
export const useIsTextLarge = () => useServices().display.fontScale() > 1.3;
