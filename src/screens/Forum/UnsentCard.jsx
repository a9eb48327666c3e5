import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Notice from '../../components/Notice.jsx';
import Row from '../../components/Row.jsx';
import { isEditNeeded, isLasting } from '../../domain/forum/sending.js';
import { useIsOnline } from '../../hooks/useDeviceState.js';
import { selectMember } from '../../store/forum/forumSlice.js';
import Byline from './Byline.jsx';

/** A topic or reply of the outbox, queued or failed. */
export default function UnsentCard({ item, shouldShowTitle, onResend, onEdit, onDiscard }) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const isOnline = useIsOnline();
  const isFailed = item.syncState === 'failed';
  const canResend = !isLasting(item.trouble);
  return (
    <Card
      testID="forum-unsent"
      icon={item.topicId ? 'arrow-undo' : 'paper-plane'}
      title={shouldShowTitle ? item.title : undefined}
    >
      <Byline authorName={member.displayName} authorRole={member.role} syncState={item.syncState} />
      <AppText selectable>{item.body}</AppText>
      {Boolean(item.photoPath) && (
        <InfoRow icon="image-outline" variant="caption">
          {t('forum.photo.alt')}
        </InfoRow>
      )}
      {!isFailed && !isOnline && (
        <InfoRow icon="cloud-offline-outline" variant="caption">
          {t('forum.sync.waiting')}
        </InfoRow>
      )}
      {isFailed && (
        <>
          <Notice tone="error" message={t(`forum.trouble.${item.trouble}`)} />
          {canResend && <Button icon="send" label={t('forum.sync.resend')} onPress={onResend} />}
          <Row shouldWrap>
            <Button
              variant={isEditNeeded(item.trouble) ? 'primary' : 'secondary'}
              icon="pencil"
              label={t('common.edit')}
              style={styles.button}
              onPress={onEdit}
            />
            <Button
              variant="quiet"
              icon="trash-outline"
              label={t('common.delete')}
              style={styles.button}
              onPress={onDiscard}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
