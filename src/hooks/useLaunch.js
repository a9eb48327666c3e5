import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { watchDevice } from '../store/device/deviceThunks.js';
import { selectHasFinishedWelcome } from '../store/settings/settingsSlice.js';
import { useLoad } from './useLoad.js';

/** Waits for `launch`, then gives the first screen's route. */
export function useLaunch(launch) {
  const dispatch = useDispatch();
  const { isLoading, hasFailed, retry } = useLoad(launch);
  const route = useSelector(selectHasFinishedWelcome) ? 'Home' : 'LanguageChoice';
  const isReady = !isLoading && !hasFailed;

  useEffect(() => (isReady ? dispatch(watchDevice()) : undefined), [isReady, dispatch]);
  return { firstRoute: isReady ? route : null, hasFailed, retry };
}
