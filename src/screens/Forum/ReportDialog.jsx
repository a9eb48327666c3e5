import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import { useForumMember } from '../../hooks/useForumMember.js';
import { reportPost } from '../../store/forum/writingThunks.js';

export default function ReportDialog({ postId, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isAdvisor = useForumMember().role === 'advisor';
  return (
    <ConfirmDialog
      isOpen
      title={t('forum.report.title')}
      message={t(isAdvisor ? 'forum.report.advisorMessage' : 'forum.report.message')}
      confirm={{ icon: 'flag', label: t('forum.report.action') }}
      onConfirm={() => dispatch(reportPost(postId))}
      onClose={onClose}
    />
  );
}
