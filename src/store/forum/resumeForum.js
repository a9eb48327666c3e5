import { openSlices } from '../persistence/persistenceThunks.js';
import { getSender } from './sender.js';

/** Sends what is queued. With nothing queued it does not even read the forum's stored state. */
export const resumeForum = () => async (dispatch, getState) => {
  const { forumUserId, hasForumQueue } = getState().settings;
  if (!forumUserId || !hasForumQueue) return;
  const sender = dispatch(getSender());
  sender.noteConnectionChange();
  // The forum's screens report a failed read, and offer Retry.
  await dispatch(openSlices(['forum'])).then(sender.run, () => {});
};
