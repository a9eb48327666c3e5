import { createContext, use } from 'react';

export const FontScaleContext = createContext(1);

/** Whether the phone's text is so large that words need the full width rather than half of it. */
export const useIsTextLarge = () => use(FontScaleContext) > 1.3;
