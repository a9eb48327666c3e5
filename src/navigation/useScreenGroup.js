import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLoad } from '../hooks/useLoad.js';
import HomeScreen from '../screens/Home/HomeScreen.jsx';
import { openSlices, selectIsOpen } from '../store/persistence/persistenceThunks.js';

const areas = { Home: () => ({ HomeScreen }) };

export const loadAreas = async () => Object.assign(areas, (await import('./areas.js')).AREAS);

/** Loads a group's screens and opens the stored slices that it needs. Immediate the second time. */
export function useScreenGroup({ area, slices }) {
  const dispatch = useDispatch();
  const isOpen = useSelector((state) => slices.every((name) => selectIsOpen(state, name)));
  const isReady = isOpen && area in areas;
  const prepare = useCallback(
    () => Promise.all([dispatch(openSlices(slices)), loadAreas()]),
    [dispatch, slices],
  );
  return { ...useLoad(isReady ? null : prepare), screens: isReady ? areas[area]() : undefined };
}
