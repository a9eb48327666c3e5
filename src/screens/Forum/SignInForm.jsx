import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { memberSchema } from '../../../backend/shared/forumSchemas.js';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Screen from '../../components/Screen.jsx';
import TextField from '../../components/TextField.jsx';
import { troubleOf } from '../../domain/forum/sending.js';
import { useIsOnline } from '../../hooks/useDeviceState.js';
import { signIn } from '../../store/forum/accountThunks.js';
import TroubleNotice from './TroubleNotice.jsx';
import { useForumForm } from './useForumForm.js';

export default function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const form = useForumForm(memberSchema, { displayName: '' }, ({ displayName }) =>
    dispatch(signIn(displayName)),
  );

  return (
    <Screen>
      <EmptyState
        icon="chatbubbles"
        title={t('forum.account.welcome')}
        message={t('forum.account.intro')}
      />
      <TextField
        label={t('forum.account.name')}
        icon="person-outline"
        hint={t('forum.account.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.textProps('displayName')}
      />
      {isOnline ? (
        <TroubleNotice trouble={form.failure && troubleOf(form.failure)} />
      ) : (
        <TroubleNotice trouble="offline" message={t('forum.account.offline')} />
      )}
      <Button
        icon="log-in-outline"
        label={t('forum.account.signIn')}
        isDisabled={!isOnline}
        onPress={form.submit}
      />
      <InfoRow icon="lock-closed" variant="caption">
        {t('forum.account.private')}
      </InfoRow>
    </Screen>
  );
}
