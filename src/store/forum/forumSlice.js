import { createSlice, current } from '@reduxjs/toolkit';
import { byCreation, findOverflow, mergeById } from '../../domain/forum/cache.js';
import { afterFailure, isUpToDate } from '../../domain/forum/sending.js';
import { localDataErased } from '../persistence/persistenceThunks.js';

const REMEMBERED_REPORTS = 500;

const initialState = {
  member: null,
  // The cache. Each entry's `seen` is the value of `visits` when the server last gave it.
  topics: {},
  threads: {},
  visits: 0,
  // Topics and replies to send, in order. A reply has a `topicId`.
  outbox: [],
  reportedIds: [],
  unsentReports: [],
  // The topic being written, kept while Android may kill the app for the camera.
  draft: null,
};

function remember(state, topics, thread) {
  state.visits += 1;
  const seen = state.visits;
  for (const topic of topics) state.topics[topic.id] = { ...topic, seen };
  if (thread) state.threads[thread.id] = { ...thread, posts: thread.posts.sort(byCreation), seen };

  // A post that the server shows has arrived, even if the answer to its sending was lost.
  const shown = [...topics, ...(thread?.posts ?? [])];
  dropFromOutbox(state, (item) => shown.some((post) => isUpToDate(post, item)));

  const { topicIds, threadIds } = findOverflow(current(state));
  for (const id of topicIds) delete state.topics[id];
  for (const id of threadIds) delete state.threads[id];
}

function dropFromOutbox(state, isDropped) {
  const kept = state.outbox.filter((item) => !isDropped(item));
  if (kept.length < state.outbox.length) state.outbox = kept;
}

function forget(state, id) {
  state.topics[id] = { id, isGone: true, seen: state.visits };
  delete state.threads[id];
}

export const forumSlice = createSlice({
  name: 'forum',
  initialState,
  reducers: {
    memberReceived(state, { payload }) {
      state.member = payload;
    },
    signedOut: () => initialState,
    topicsReceived(state, { payload: { topics, missingIds } }) {
      for (const id of missingIds) forget(state, id);
      remember(state, topics);
    },
    topicFoundGone: (state, { payload }) => forget(state, payload),
    threadReceived(state, { payload: { topic, posts, cursor, staleIds } }) {
      const kept = state.threads[topic.id]?.posts.filter(({ id }) => !staleIds.includes(id)) ?? [];
      remember(state, [topic], { id: topic.id, posts: mergeById(kept, posts), cursor });
    },
    draftChanged(state, { payload }) {
      state.draft = payload;
    },
    postQueued(state, { payload: { item, replacedId } }) {
      const queued = { ...item, syncState: 'queued', failures: 0, trouble: null };
      const at = state.outbox.findIndex(({ clientId }) => clientId === replacedId);
      state.outbox[at < 0 ? state.outbox.length : at] = queued;
      if (!item.topicId && state.draft?.replacedId === (replacedId ?? null)) state.draft = null;
    },
    postSent(state, { payload: { clientId, topic, post } }) {
      dropFromOutbox(state, (item) => item.clientId === clientId);
      if (!post) return;
      const { posts = [], cursor = null } = state.threads[topic.id] ?? {};
      remember(state, [topic], { id: topic.id, posts: mergeById(posts, [post]), cursor });
    },
    sendingFailed(state, { payload: { clientId, trouble } }) {
      state.outbox = state.outbox.map((item) =>
        item.clientId === clientId ? afterFailure(item, trouble) : item,
      );
    },
    postDiscarded: (state, { payload }) =>
      dropFromOutbox(state, (item) => item.clientId === payload),
    postReported(state, { payload }) {
      state.reportedIds = [...state.reportedIds, payload].slice(-REMEMBERED_REPORTS);
      state.unsentReports.push(payload);
    },
    reportSent(state, { payload }) {
      state.unsentReports = state.unsentReports.filter((id) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(localDataErased, ({ member }) => ({ ...initialState, member })),
});

export const {
  draftChanged,
  memberReceived,
  postDiscarded,
  postQueued,
  postReported,
  postSent,
  reportSent,
  sendingFailed,
  signedOut,
  threadReceived,
  topicFoundGone,
  topicsReceived,
} = forumSlice.actions;

export const selectForum = (state) => state.forum;
export const selectMember = (state) => state.forum.member;
export const selectDraft = (state) => state.forum.draft;
