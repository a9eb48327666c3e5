import { resumeForum } from '../forum/resumeForum.js';
import { removeReplacedFiles, resumeDownloads } from '../packs/packThunks.js';
import { connectionChanged } from './deviceSlice.js';

/** Picks up waiting work at launch, at each change of connection, and on returning to the app. */
export const watchDevice =
  () =>
  (dispatch, getState, { network, display }) => {
    dispatch(removeReplacedFiles());
    let wasOnline;
    const stops = [
      network.watch((isOnline) => {
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        dispatch(connectionChanged(isOnline));
        dispatch(resumeDownloads());
        dispatch(resumeForum());
      }),
      display.watch((isInFront) => isInFront && dispatch(resumeDownloads())),
    ];
    return () => stops.forEach((stop) => stop());
  };
