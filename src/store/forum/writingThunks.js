import { nanoid } from '@reduxjs/toolkit';
import { nextRevision } from '../../domain/forum/sending.js';
import { settingsChanged } from '../settings/settingsSlice.js';
import { keepPhoto, saveWithPhotos } from './forumPhotos.js';
import {
  draftChanged,
  postDiscarded,
  postQueued,
  postReported,
  selectDraft,
  selectForum,
} from './forumSlice.js';
import { sendQueued } from './sender.js';

/** Resolves once it is stored, without waiting for the server. */
const enqueue = (action) => async (dispatch) => {
  dispatch(settingsChanged({ hasForumQueue: true }));
  await dispatch(saveWithPhotos(action));
  dispatch(sendQueued());
};

/**
 * Queues a topic { category, title, body, photoPath } or a reply { topicId, title, body }, in place
 * of the failed post `replacedId` if there is one. That post may have arrived after all, so its
 * correction goes under the same clientId, and the server replaces the first text.
 */
export const queuePost =
  (fields, replacedId) =>
  (dispatch, getState, { clock }) => {
    const forum = selectForum(getState());
    const replaced = forum.outbox.find(({ clientId }) => clientId === replacedId);
    const isSame = replaced && Object.keys(fields).every((key) => fields[key] === replaced[key]);
    const identity = replacedId
      ? { clientId: replacedId, revision: nextRevision(forum, replacedId) }
      : { clientId: nanoid() };
    const item = isSame
      ? replaced
      : { ...fields, ...identity, createdAt: clock.now().toISOString() };
    return dispatch(enqueue(postQueued({ item, replacedId })));
  };

export const resendPost = (item) => enqueue(postQueued({ item, replacedId: item.clientId }));

export const discardPost = (clientId) => saveWithPhotos(postDiscarded(clientId));

export const reportPost = (postId) => enqueue(postReported(postId));

const saveDraft = (draft) => saveWithPhotos(draftChanged(draft));

/** If the write fails the draft stays, and is offered again. */
export const dropDraft = (replacedId) => async (dispatch, getState) => {
  if (selectDraft(getState())?.replacedId !== replacedId) return;
  await dispatch(saveDraft(null)).catch(() => {});
};

const addToDraft =
  (uri) =>
  async (dispatch, getState, { files }) => {
    if (!uri) return {};
    const photoPath = await dispatch(keepPhoto(uri));
    const draft = selectDraft(getState());
    // The form was left while the photo was being compressed.
    if (!draft) return files.remove(photoPath).then(() => ({}));
    await dispatch(saveDraft({ ...draft, photoPath }));
    return { photoPath };
  };

/** Gives { photoPath }, { isRefused }, or {} if the user cancelled. */
export const attachPhoto =
  (source, draft) =>
  async (dispatch, getState, { photos }) => {
    await dispatch(saveDraft(draft));
    const { uri, isRefused } = await photos.pick(source);
    return isRefused ? { isRefused } : dispatch(addToDraft(uri));
  };

/** Adds to the draft the photo that was being taken when Android killed the app. */
export const recoverPhoto =
  () =>
  async (dispatch, getState, { photos }) =>
    dispatch(addToDraft(await photos.recover()));
