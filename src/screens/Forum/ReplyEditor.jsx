import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { replySchema } from '../../../backend/shared/forumSchemas.js';
import Button from '../../components/Button.jsx';
import Dialog from '../../components/Dialog.jsx';
import DiscardDialog from '../../components/DiscardDialog.jsx';
import Notice from '../../components/Notice.jsx';
import TextField from '../../components/TextField.jsx';
import { queuePost } from '../../store/forum/writingThunks.js';
import { useForumForm } from './useForumForm.js';

/** Corrects a failed reply and queues it again. */
export default function ReplyEditor({ item: { clientId, topicId, title, body }, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useForumForm(replySchema, { topicId, title, body }, (reply) =>
    dispatch(queuePost(reply, clientId)).then(onClose),
  );
  const [isAsking, setIsAsking] = useState(false);
  const leave = () => (form.isDirty ? setIsAsking(true) : onClose());

  return (
    <Dialog isOpen hasField title={t('common.edit')} onClose={leave}>
      <TextField label={t('forum.topic.reply')} multiline {...form.textProps('body')} />
      {form.failure && <Notice tone="error" message={t('common.saveFailed')} />}
      <Button icon="send" label={t('forum.send')} onPress={form.submit} />
      <Button variant="secondary" icon="close" label={t('common.cancel')} onPress={leave} />
      <DiscardDialog isOpen={isAsking} onConfirm={onClose} onClose={() => setIsAsking(false)} />
    </Dialog>
  );
}
