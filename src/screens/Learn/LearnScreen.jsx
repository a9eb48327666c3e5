import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import CardList from '../../components/CardList.jsx';
import ContinueCard from '../../components/ContinueCard.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Row from '../../components/Row.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { space } from '../../constants/layout.js';
import { useDueReviewCount, useNextStep } from '../../hooks/useNextStep.js';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import { selectCourses } from '../../store/lessons/courseSelectors.js';
import CourseSection from './course/CourseSection.jsx';
import TimelyLessons from './TimelyLessons.jsx';

const renderCourse = ({ item }) => <CourseSection course={item} />;

export default function LearnScreen({ navigation }) {
  const { t } = useTranslation();
  const courses = useSelector(selectCourses);
  const nextStep = useNextStep();
  const dueCount = useDueReviewCount();
  const prompt = useSpokenPrompt('learn');
  const download = {
    icon: 'arrow-down-circle',
    label: t('learn.getCourses'),
    onPress: () => navigation.navigate('PackList'),
  };

  const header = (
    <View style={styles.header}>
      <Row shouldWrap>
        <Button
          isLarge
          variant="secondary"
          icon="search"
          label={t('search.title')}
          onPress={() => navigation.navigate('LessonSearch')}
          style={styles.search}
        />
        <SpeakerButton {...prompt} />
      </Row>
      {nextStep && <ContinueCard {...nextStep} />}
      {dueCount > 0 && (
        <Card
          testID="review"
          icon="repeat"
          title={t('review.title')}
          pill={{
            tone: 'warning',
            icon: 'help-circle',
            label: t('review.due', { count: dueCount }),
          }}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      <TimelyLessons />
    </View>
  );

  return (
    <CardList
      data={courses}
      keyExtractor={({ topic }) => topic}
      initialNumToRender={1}
      renderItem={renderCourse}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="school-outline"
          title={t('learn.emptyTitle')}
          message={t('welcome.packsHint')}
          action={download}
        />
      }
      ListFooterComponent={
        courses.length > 0 ? <Button isLarge variant="secondary" {...download} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, search: { flexGrow: 1 } });
