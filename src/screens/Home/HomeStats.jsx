import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { countPassed } from '../../domain/learn/courses.js';
import { useDueReviewCount } from '../../hooks/useNextStep.js';
import { selectProgress } from '../../store/progress/progressSelectors.js';

export default function HomeStats({ courses }) {
  const { t } = useTranslation();
  const lessons = courses.flatMap((course) => course.lessons);
  const passed = useSelector((state) => countPassed(lessons, selectProgress(state)));
  const dueCount = useDueReviewCount();
  return (
    <Row shouldWrap style={styles.stats}>
      <Card style={styles.stat}>
        <InfoRow
          icon="trophy"
          variant="title"
          color={colors.forestLight}
        >{`${passed} / ${lessons.length}`}</InfoRow>
        <AppText variant="caption">{t('learn.passedLessons')}</AppText>
        <ProgressBar percent={(100 * passed) / lessons.length} label={t('learn.passedLessons')} />
      </Card>
      <Card style={styles.stat}>
        <InfoRow icon="repeat" variant="title" color={colors.forestLight}>
          {dueCount}
        </InfoRow>
        <AppText variant="caption">{t('review.toReview')}</AppText>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  stats: { alignItems: 'stretch' },
  stat: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: space.xs },
});
