import { resumeForum } from '../forum/resumeForum.js';
import { resumeDownloads } from '../packs/packThunks.js';
import { connectionChanged } from './deviceSlice.js';

/** Picks up waiting downloads and posts at launch and at each change of connection. */
export const watchConnection =
  () =>
  (dispatch, getState, { network }) => {
    let wasOnline;
    return network.watch((isOnline) => {
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(connectionChanged(isOnline));
      dispatch(resumeDownloads());
      dispatch(resumeForum());
    });
  };
