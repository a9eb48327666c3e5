import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { findRescue } from '../store/backup/copyFiles.js';
import { scheduleCopies } from '../store/backup/copySchedule.js';
import { useServices } from './useServices.js';

// Loaded on first use, to keep the farm's rules out of start-up.
const writeCopy = async (store) =>
  store.dispatch((await import('../store/backup/automaticCopy.js')).writeCopy());

/** Starts the automatic copy, and finds one to offer if the database has vanished or is damaged. */
export function useAutomaticCopy() {
  const store = useStore();
  const { backupFiles, display } = useServices();
  const [hasRescue, setHasRescue] = useState(false);

  useEffect(() => {
    const onLeaving = (listener) => display.watch((isInFront) => isInFront || listener());
    if (backupFiles.shouldKeepCopy)
      scheduleCopies(store, { copy: () => writeCopy(store), onLeaving });
  }, [backupFiles, display, store]);

  useFocusEffect(
    useCallback(() => {
      store.dispatch(findRescue()).then(
        (copy) => setHasRescue(Boolean(copy)),
        () => setHasRescue(false),
      );
    }, [store]),
  );
  return { hasRescue };
}
