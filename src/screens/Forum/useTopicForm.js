import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { topicSchema } from '../../../backend/shared/forumSchemas.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { selectForum } from '../../store/forum/forumSlice.js';
import {
  attachPhoto,
  dropDraft,
  queuePost,
  recoverPhoto,
} from '../../store/forum/writingThunks.js';
import { useForumForm } from './useForumForm.js';

function findStart({ draft, outbox }, replacedId) {
  const isResumed = draft?.replacedId === replacedId;
  const source = isResumed ? draft : outbox.find(({ clientId }) => clientId === replacedId);
  const { category = '', title = '', body = '', photoPath = null } = source ?? {};
  return { isResumed, values: { category, title, body, photoPath } };
}

/** A new topic, the correction of the failed topic `replacedId`, or the draft that a kill left. */
export function useTopicForm(navigation, replacedId) {
  const dispatch = useDispatch();
  const [start] = useState(findStart(useSelector(selectForum), replacedId));
  const [photoStatus, setPhotoStatus] = useState(start.isResumed ? 'busy' : 'idle');
  const [isSaved, setIsSaved] = useState(false);
  const isPicking = useRef(false);
  const form = useForumForm(topicSchema, start.values, async (topic) => {
    await dispatch(queuePost(topic, replacedId));
    setIsSaved(true);
  });
  const guard = useLeaveGuard(!isSaved && (form.isDirty || start.isResumed));
  const { set } = form;

  const receivePhoto = useCallback(
    (thunk) =>
      dispatch(thunk).then(
        ({ photoPath, isRefused }) => {
          if (photoPath) set('photoPath', photoPath);
          setPhotoStatus(isRefused ? 'refused' : 'idle');
        },
        () => setPhotoStatus('failed'),
      ),
    [dispatch, set],
  );

  useEffect(() => {
    if (start.isResumed) receivePhoto(recoverPhoto());
  }, [receivePhoto, start]);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  // Android also unmounts the app when it needs room for the camera, and the draft must outlast that.
  useEffect(
    () => () => {
      if (!isPicking.current) dispatch(dropDraft(replacedId));
    },
    [dispatch, replacedId],
  );

  return {
    ...form,
    canSend: !isSaved && photoStatus !== 'busy',
    leaveDialog: {
      ...guard.dialog,
      onConfirm() {
        isPicking.current = false;
        guard.dialog.onConfirm();
      },
    },
    photo: {
      path: form.values.photoPath,
      status: photoStatus,
      onRemove: () => void set('photoPath', null),
      async onAttach(source) {
        setPhotoStatus('busy');
        isPicking.current = true;
        await receivePhoto(attachPhoto(source, { ...form.values, replacedId }));
        isPicking.current = false;
      },
    },
  };
}
