import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import IconDisc from '../../../components/IconDisc.jsx';
import Row from '../../../components/Row.jsx';
import Screen from '../../../components/Screen.jsx';
import { colors } from '../../../constants/colors.js';
import { cardSurface, space } from '../../../constants/layout.js';
import { TOPIC_ICONS } from '../../../constants/topics.js';
import { selectLearner } from '../../../store/learners/learnersSlice.js';
import { selectCourse } from '../../../store/lessons/courseSelectors.js';
import LessonPicture from '../LessonPicture.jsx';

export default function CompletionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const course = useSelector((state) => selectCourse(state, route.params.topic));
  const learner = useSelector(selectLearner);
  return (
    <Screen>
      <View style={styles.card}>
        <LessonPicture picture={course.picture} style={styles.picture} />
        <Row>
          <IconDisc name={learner.symbol} />
          <IconDisc name="ribbon" size={72} ground={colors.lime} color={colors.forest} />
          <IconDisc name={TOPIC_ICONS[course.topic]} />
        </Row>
        <AppText role="heading" variant="display" color={colors.lime} isCentered>
          {learner.name || t('quiz.passed')}
        </AppText>
        <AppText variant="lesson" color={colors.onDark} isCentered>
          {t('completion.message', { course: course.title, total: course.lessons.length })}
        </AppText>
      </View>
      {!learner.name && (
        <Button
          isLarge
          icon="create"
          label={t('completion.addName')}
          onPress={() => navigation.navigate('LearnerForm', { learnerId: learner.id })}
        />
      )}
      <AppText variant="caption" color={colors.muted} isCentered>
        {t('completion.standing')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.forest,
  },
  picture: { width: '100%' },
});
