import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import { colors } from '../../constants/colors.js';
import { useForumMember } from '../../hooks/useForumMember.js';
import { signOut } from '../../store/forum/accountThunks.js';
import { selectForum } from '../../store/forum/forumSlice.js';
import { describeRole } from './forumLabels.js';
import SignInForm from './SignInForm.jsx';

export default function ForumAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const member = useForumMember();
  const { outbox } = useSelector(selectForum);
  const [isLeaving, setIsLeaving] = useState(false);

  if (!member) return <SignInForm />;
  const leave = { icon: 'log-out-outline', label: t('forum.account.signOut') };
  return (
    <Screen>
      <Card icon="person" title={member.displayName} pill={describeRole(t, member.role)}>
        <InfoRow icon="lock-closed">{t('forum.account.private')}</InfoRow>
      </Card>
      <Card icon="key" title={t('forum.account.code')}>
        <AppText variant="display" isCentered selectable testID="member-code">
          {member.code}
        </AppText>
        <AppText color={colors.muted}>{t('forum.account.codeHint')}</AppText>
      </Card>
      <Button variant="quiet" {...leave} onPress={() => setIsLeaving(true)} />
      <ConfirmDialog
        isOpen={isLeaving}
        title={t('forum.account.signOutTitle')}
        message={t('forum.account.signOutMessage')}
        confirm={leave}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsLeaving(false)}
      >
        {outbox.length > 0 && (
          <Notice tone="warning" message={t('forum.account.unsent', { count: outbox.length })} />
        )}
      </ConfirmDialog>
    </Screen>
  );
}
