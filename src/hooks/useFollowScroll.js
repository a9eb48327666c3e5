import { useEffect, useRef } from 'react';
import { space } from '../constants/layout.js';

function reveal({ view, frames, offset, height }, id) {
  const frame = frames[id];
  if (!frame || !height) return;
  const lowest = frame.y + frame.height + space.sm - height;
  const y = Math.max(0, Math.min(frame.y - space.sm, Math.max(offset, lowest)));
  if (y !== offset) view?.scrollTo({ y });
}

/**
 * Keeps the item with this id in sight, so that a listener never has to scroll. Spread `scroller`
 * on the ScrollView and `track(id)` on each of its direct children.
 */
export function useFollowScroll(followedId) {
  const scroll = useRef({ frames: {}, offset: 0 });
  useEffect(() => reveal(scroll.current, followedId), [followedId]);

  return {
    scroller: {
      scrollEventThrottle: 100,
      ref(view) {
        scroll.current.view = view;
      },
      onScroll({ nativeEvent }) {
        scroll.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        scroll.current.height = nativeEvent.layout.height;
        reveal(scroll.current, followedId);
      },
    },
    track: (id) => ({
      onLayout({ nativeEvent }) {
        scroll.current.frames[id] = nativeEvent.layout;
        if (id === followedId) reveal(scroll.current, id);
      },
    }),
  };
}
