import { isUpToDate, RETRY_DELAYS_MS, troubleOf } from '../../domain/forum/sending.js';
import { selectIsOnline } from '../device/deviceSlice.js';
import { settingsChanged } from '../settings/settingsSlice.js';
import { saveWithPhotos } from './forumPhotos.js';
import { postSent, reportSent, selectForum, sendingFailed } from './forumSlice.js';

const isQueued = (item) => item.syncState === 'queued';

function createSender(dispatch, getState, { files, forum }) {
  let isRunning = false;
  let isWanted = false;
  let connectionChanges = 0;
  let pause;

  const read = () => selectForum(getState());
  const canSend = () => selectIsOnline(getState()) && !pause;

  async function readPhoto(path) {
    try {
      return await files.readBase64(path);
    } catch (cause) {
      throw Object.assign(new Error('The photo is gone.', { cause }), { code: 'forum/no-photo' });
    }
  }

  const upload = async ({ clientId, revision, topicId, category, title, body, photoPath }) =>
    topicId
      ? forum.createPost({ clientId, revision, topicId, body })
      : forum.createTopic({
          clientId,
          revision,
          category,
          title,
          body,
          photo: photoPath && (await readPhoto(photoPath)),
        });

  async function sendPost(item) {
    const { clientId } = item;
    const changesBefore = connectionChanges;
    const { error, ...answer } = await upload(item).catch((failure) => ({ error: failure }));
    const findItem = () => read().outbox.find((other) => isUpToDate(item, other));
    // It was erased or corrected meanwhile, or the member signed out.
    if (!findItem()) return;
    if (!error) return dispatch(saveWithPhotos(postSent({ clientId, ...answer })));
    // A call that the loss of the connection cut short is not one of the three failures.
    if (connectionChanges !== changesBefore) return;
    dispatch(sendingFailed({ clientId, trouble: troubleOf(error) }));
    if (isQueued(findItem())) pause = setTimeout(resume, RETRY_DELAYS_MS[item.failures]);
  }

  /** A report that fails waits, unseen, for the next time that anything is sent. */
  async function sendReport(postId) {
    try {
      await forum.reportPost({ postId });
    } catch (error) {
      if (troubleOf(error) !== 'gone') return;
    }
    dispatch(reportSent(postId));
  }

  async function sendAll() {
    while (canSend() && read().outbox.some(isQueued)) await sendPost(read().outbox.find(isQueued));
    for (const postId of read().unsentReports) if (canSend()) await sendReport(postId);
    const hasForumQueue = read().outbox.some(isQueued) || read().unsentReports.length > 0;
    if (!hasForumQueue) dispatch(settingsChanged({ hasForumQueue }));
  }

  async function run() {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted) {
      isWanted = false;
      // Only a failed write rejects. The post then stays queued, and sending it again is safe.
      await sendAll().catch(() => {});
    }
    isRunning = false;
  }

  function endPause() {
    clearTimeout(pause);
    pause = undefined;
  }

  function resume() {
    endPause();
    run();
  }

  return {
    run,
    noteConnectionChange() {
      connectionChanges += 1;
      endPause();
    },
  };
}

const senders = new WeakMap();

/** The store's one sender, which sends a post at a time, in order, and owns every retry. */
export const getSender = () => (dispatch, getState, services) => {
  if (!senders.has(services)) senders.set(services, createSender(dispatch, getState, services));
  return senders.get(services);
};

export const sendQueued = () => (dispatch) => dispatch(getSender()).run();
