import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshMember } from '../store/forum/accountThunks.js';
import { selectMember } from '../store/forum/forumSlice.js';
import { useIsOnline } from './useDeviceState.js';
import { useLoad } from './useLoad.js';

/** The signed-in member or null, for places where the role matters: it is asked for again. */
export function useForumMember() {
  const dispatch = useDispatch();
  const member = useSelector(selectMember);
  const shouldRefresh = useIsOnline() && member !== null;
  useLoad(
    useCallback(async () => shouldRefresh && dispatch(refreshMember()), [dispatch, shouldRefresh]),
  );
  return member;
}
