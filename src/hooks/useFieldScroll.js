import { useRef } from 'react';
import { space } from '../constants/layout.js';

/** Scrolls a form to one of its fields. `pageRef` is the Screen's, and `frameRef(name)` a View's. */
export function useFieldScroll() {
  const pageRef = useRef(null);
  const frames = useRef({});
  return {
    pageRef,
    frameRef: (name) => (frame) => {
      frames.current[name] = frame;
    },
    showField: (name) =>
      frames.current[name].measureLayout(pageRef.current.getInnerViewRef(), (x, y) =>
        pageRef.current?.scrollTo({ y: y - space.lg }),
      ),
  };
}
