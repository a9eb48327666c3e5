import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.jsx';
import CardList from '../../../components/CardList.jsx';
import ContentTitle from '../../../components/ContentTitle.jsx';
import { space } from '../../../constants/layout.js';
import { selectCourse } from '../../../store/lessons/courseSelectors.js';
import { selectProgress } from '../../../store/progress/progressSelectors.js';
import PassedBar from './PassedBar.jsx';
import PathStep from './PathStep.jsx';

/** A course's lessons as a path, or those of one of its modules. None is locked. */
export default function CoursePathScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { topic, moduleId } = route.params;
  const course = useSelector((state) => selectCourse(state, topic));
  const progress = useSelector(selectProgress);
  const chosen = course.modules.find(({ id }) => id === moduleId);
  const modules = chosen ? [chosen] : course.modules;
  const next = modules.flatMap(({ lessons }) => lessons).find(({ id }) => !progress[id]?.completed);

  const renderModule = ({ item: { lessons, ...titles } }) => (
    <View style={styles.module}>
      <ContentTitle of={titles} role="heading" variant="title" />
      <PassedBar lessons={lessons} />
      <View>
        {lessons.map((lesson, at) => (
          <PathStep
            key={lesson.id}
            lesson={lesson}
            number={course.lessons.findIndex(({ id }) => id === lesson.id) + 1}
            progress={progress[lesson.id]}
            isFirst={at === 0}
            isLast={at === lessons.length - 1}
            isNext={lesson === next}
          />
        ))}
      </View>
      <Button
        isLarge
        variant="secondary"
        icon="headset"
        label={t('learn.listenToModule')}
        onPress={() =>
          navigation.navigate('Lesson', {
            lessonId: lessons[0].id,
            shouldPlay: true,
            isWholeModule: true,
          })
        }
      />
    </View>
  );

  return <CardList data={modules} initialNumToRender={1} renderItem={renderModule} />;
}

const styles = StyleSheet.create({ module: { gap: space.sm, paddingBottom: space.md } });
