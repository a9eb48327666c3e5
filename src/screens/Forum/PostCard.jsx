import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { formatInstant } from '../../utils/dates.js';
import Byline from './Byline.jsx';
import PostPhoto from './PostPhoto.jsx';

export default function PostCard({ post, onReport }) {
  const { t } = useTranslation();
  return (
    <Card testID="forum-post" style={post.authorRole === 'advisor' && styles.advisor}>
      <Byline {...post} />
      <AppText selectable>{post.body}</AppText>
      {post.photo && <PostPhoto photoUrl={post.photoUrl} {...post.photo} />}
      <Row shouldWrap isSpread>
        <InfoRow icon="time-outline" variant="caption">
          {formatInstant(post.createdAt)}
        </InfoRow>
        {!post.isMine && (
          <Touchable aria-label={t('forum.report.action')} style={styles.report} onPress={onReport}>
            <InfoRow icon="flag-outline" variant="tag">
              {t('forum.report.action')}
            </InfoRow>
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  advisor: { borderWidth: 1.5, borderColor: colors.success },
  report: { justifyContent: 'center', maxWidth: '100%', marginVertical: -space.sm },
});
