import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { countContents } from '../domain/backup/contents.js';
import { discardRescue, readRescue } from '../store/backup/automaticCopy.js';
import { openForReplacing } from '../store/backup/backupText.js';
import * as thunks from '../store/backup/backupThunks.js';
import { useThunkValue } from './useThunkValue.js';

export function useBackup() {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators({ ...thunks, readRescue, discardRescue }, dispatch),
    [dispatch],
  );
}

/** How many of each thing the phone holds. A damaged slice counts as empty. */
export function useLocalContents() {
  const { isLoading, hasFailed, retry } = useThunkValue(openForReplacing);
  return { counts: useSelector(countContents, shallowEqual), isLoading, hasFailed, retry };
}
