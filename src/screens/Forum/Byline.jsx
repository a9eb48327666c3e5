import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import InfoRow from '../../components/InfoRow.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { describeRole } from './forumLabels.js';

const SYNC_PILLS = {
  queued: { tone: 'warning', icon: 'time' },
  sent: { icon: 'checkmark-done' },
  failed: { tone: 'error' },
};

/** Who wrote a post or topic and, for the member's own, where its sending stands. */
export default function Byline({
  authorName,
  authorRole,
  isMine,
  isEdited,
  syncState = isMine && 'sent',
}) {
  const { t } = useTranslation();
  return (
    <Row shouldWrap>
      <View style={styles.name}>
        <InfoRow icon="person" variant="label" color={colors.forestLight}>
          {authorName}
        </InfoRow>
      </View>
      {authorRole === 'advisor' && <Pill {...describeRole(t, authorRole)} />}
      {syncState && <Pill {...SYNC_PILLS[syncState]} label={t(`forum.sync.${syncState}`)} />}
      {isEdited && <Pill icon="pencil" label={t('forum.topic.edited')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
