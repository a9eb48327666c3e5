import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { shareItem } from '../store/library/libraryThunks.js';

/** Offers a downloaded Library item to the phone's other apps. */
export function useItemSharing(content) {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  function share() {
    setHasFailed(false);
    return dispatch(shareItem(content)).catch(() => setHasFailed(true));
  }

  return { share, hasFailed };
}
