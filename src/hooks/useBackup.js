import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { countContents } from '../domain/backup/contents.js';
import { discardRescue, readRescue } from '../store/backup/automaticCopy.js';
import * as thunks from '../store/backup/backupThunks.js';

export function useBackup() {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators({ ...thunks, readRescue, discardRescue }, dispatch),
    [dispatch],
  );
}

/** How many of each thing the phone holds. The screen's route must open the farm and games slices. */
export const useLocalContents = () => useSelector(countContents, shallowEqual);
