import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import CardList from '../../components/CardList.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { selectCourses } from '../../store/lessons/courseSelectors.js';
import CourseSection from './course/CourseSection.jsx';
import LearnHeader from './LearnHeader.jsx';

const renderCourse = ({ item }) => <CourseSection course={item} />;

export default function LearnScreen({ navigation }) {
  const { t } = useTranslation();
  const courses = useSelector(selectCourses);
  const download = {
    icon: 'arrow-down-circle',
    label: t('learn.getCourses'),
    onPress: () => navigation.navigate('PackList'),
  };

  return (
    <CardList
      data={courses}
      keyExtractor={({ topic }) => topic}
      initialNumToRender={1}
      renderItem={renderCourse}
      ListHeaderComponent={<LearnHeader />}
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
