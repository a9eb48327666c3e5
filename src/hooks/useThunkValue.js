import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useLoad } from './useLoad.js';

/** useLoad for an async thunk that takes at most one argument. */
export function useThunkValue(createThunk, argument) {
  const dispatch = useDispatch();
  return useLoad(
    useCallback(() => dispatch(createThunk(argument)), [dispatch, createThunk, argument]),
  );
}
