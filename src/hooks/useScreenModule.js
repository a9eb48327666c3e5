import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openSlices, selectIsOpen } from '../store/persistence/persistenceThunks.js';
import { useLoad } from './useLoad.js';

const modules = new Map();

/** Loads a group of screens and opens the stored slices that it needs. Immediate the second time. */
export function useScreenModule({ load, slices, screens = modules.get(load) }) {
  const dispatch = useDispatch();
  const isOpen = useSelector((state) => slices.every((name) => selectIsOpen(state, name)));
  const isReady = isOpen && Boolean(screens);
  const prepare = useCallback(async () => {
    const [loaded] = await Promise.all([load(), dispatch(openSlices(slices))]);
    modules.set(load, loaded);
  }, [dispatch, load, slices]);
  const { hasFailed, retry } = useLoad(isReady ? null : prepare);
  return { screens: isReady ? screens : undefined, hasFailed, retry };
}
