import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import { discardPost, resendPost } from '../../store/forum/writingThunks.js';
import ReplyEditor from './ReplyEditor.jsx';
import UnsentCard from './UnsentCard.jsx';

/** Posts of the outbox. Their dialogs live here, so that they outlast a save that is undone. */
export default function UnsentList({ items, shouldShowTitles, onEditTopic }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [edited, setEdited] = useState(null);
  const [discardedId, setDiscardedId] = useState(null);

  const edit = (item) => (item.topicId ? setEdited(item) : onEditTopic(item.clientId));

  return (
    <>
      {items.map((item) => (
        <UnsentCard
          key={item.clientId}
          item={item}
          shouldShowTitle={shouldShowTitles}
          // If the write fails the post stays failed, and the frame says that the phone is full.
          onResend={() => dispatch(resendPost(item)).catch(() => {})}
          onEdit={() => edit(item)}
          onDiscard={() => setDiscardedId(item.clientId)}
        />
      ))}
      {edited && <ReplyEditor item={edited} onClose={() => setEdited(null)} />}
      <ConfirmDialog
        isOpen={discardedId !== null}
        title={t('forum.sync.discardTitle')}
        message={t('common.discardMessage')}
        onConfirm={() => dispatch(discardPost(discardedId))}
        onClose={() => setDiscardedId(null)}
      />
    </>
  );
}
