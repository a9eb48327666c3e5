import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openSlices, selectIsOpen } from '../store/persistence/persistenceThunks.js';
import { useLoad } from './useLoad.js';

const modules = new Map();

/** Loads a group of screens and opens the stored slices that it needs. Immediate the second time. */
export function useScreenModule({ load, slices }) {
  const dispatch = useDispatch();
  const isOpen = useSelector((state) => slices.every((name) => selectIsOpen(state, name)));
  const { hasFailed, retry } = useLoad(
    useCallback(async () => {
      const [screens] = await Promise.all([load(), dispatch(openSlices(slices))]);
      modules.set(load, screens);
    }, [dispatch, load, slices]),
  );
  return { screens: isOpen ? modules.get(load) : undefined, hasFailed, retry };
}
