import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { locateFile } from '../store/lessons/contentThunks.js';
import { useLoad } from './useLoad.js';

/** The image or video source of a pack's file, or undefined while it is looked up. */
export function useFileSource(name) {
  const dispatch = useDispatch();
  return useLoad(useCallback(async () => name && dispatch(locateFile(name)), [dispatch, name]))
    .value;
}
