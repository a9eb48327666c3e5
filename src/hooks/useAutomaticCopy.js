import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { findRescue, keepCopies } from '../store/backup/automaticCopy.js';

const onLeaving = (listener) =>
  AppState.addEventListener('change', (state) => state === 'background' && listener());

/** Starts the automatic copy, and finds the one left behind if the database has vanished. */
export function useAutomaticCopy() {
  const { dispatch, subscribe } = useStore();
  const [hasRescue, setHasRescue] = useState(false);

  useEffect(() => {
    dispatch(keepCopies({ subscribe, onLeaving }));
  }, [dispatch, subscribe]);

  useFocusEffect(
    useCallback(() => {
      dispatch(findRescue()).then(
        (path) => setHasRescue(Boolean(path)),
        () => setHasRescue(false),
      );
    }, [dispatch]),
  );
  return { hasRescue };
}
