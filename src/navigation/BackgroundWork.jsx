import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { watchDevice } from '../store/device/deviceThunks.js';
import { openSlices } from '../store/persistence/persistenceThunks.js';
import { loadAreas } from './useScreenGroup.js';

// While the user looks at the first screen.
const PRELOAD_DELAY_MS = 150;

/** Follows the connection, and gets ready for the first tap. It draws nothing. */
export default function BackgroundWork() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  useEffect(() => dispatch(watchDevice()), [dispatch]);
  useEffect(() => {
    function preload() {
      // A screen opened meanwhile has asked for what it needs. Reading now could slow or change it.
      if (navigation.canGoBack()) return;
      // A failure shows when a screen asks for its area or its slices.
      Promise.allSettled([loadAreas(), dispatch(openSlices(['farm', 'games']))]);
    }
    const timer = setTimeout(preload, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, navigation]);
  return null;
}
