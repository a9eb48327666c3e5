import { settingsChanged } from '../settings/settingsSlice.js';
import { PHOTOS_FOLDER } from './forumPhotos.js';
import { memberReceived, selectMember, signedOut } from './forumSlice.js';

// Both slices change in one tick, and so in one write.
export const signIn =
  (displayName) =>
  async (dispatch, getState, { forum }) => {
    const member = await forum.signIn(displayName);
    dispatch(settingsChanged({ forumUserId: member.id }));
    dispatch(memberReceived(member));
  };

/** Picks up a role that was granted or revoked. */
export const refreshMember =
  () =>
  async (dispatch, getState, { forum }) => {
    const member = await forum.getMember();
    if (selectMember(getState())?.id === member.id) dispatch(memberReceived(member));
  };

/** The queue goes with the account, so that nothing is sent under the next member's name. */
export const signOut =
  () =>
  async (dispatch, getState, { files, forum }) => {
    await forum.signOut();
    dispatch(settingsChanged({ forumUserId: null, hasForumQueue: false }));
    dispatch(signedOut());
    await files.removeFolder(PHOTOS_FOLDER);
  };
