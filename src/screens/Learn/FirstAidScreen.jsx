import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
import Notice from '../../components/Notice.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import Touchable from '../../components/Touchable.jsx';
import { cardSurface, space } from '../../constants/layout.js';
import { FIRST_AID_ID } from '../../domain/learn/courses.js';
import { readLesson } from '../../store/lessons/lessonThunks.js';
import LessonLabels from './LessonLabels.jsx';
import LessonLoader from './LessonLoader.jsx';
import LessonPicture from './LessonPicture.jsx';

/** Every case as a picture, so that one tap plays the right one. */
export default function FirstAidScreen({ navigation }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <LessonLoader read={readLesson} lessonId={FIRST_AID_ID}>
      {(lesson) => (
        <Screen>
          <Notice
            tone="error"
            icon="medkit"
            title={t('firstAid.title')}
            message={t('firstAid.hint')}
          />
          <LessonLabels lesson={lesson} voice={lesson.voice} />
          <Row shouldWrap style={styles.grid}>
            {lesson.cards.map(({ id, picture, sentences }) => (
              <Touchable
                key={id}
                testID="first-aid-card"
                onPress={() =>
                  navigation.navigate('FirstAidCard', {
                    lessonId: lesson.id,
                    cardId: id,
                    shouldPlay: true,
                  })
                }
                style={[styles.tile, isTextLarge && styles.wide]}
              >
                <LessonPicture picture={picture} />
                <AppText variant="caption" style={styles.words}>
                  {sentences[0].text}
                </AppText>
              </Touchable>
            ))}
          </Row>
        </Screen>
      )}
    </LessonLoader>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { ...cardSurface, flexGrow: 1, flexBasis: '45%' },
  wide: { flexBasis: '100%' },
  words: { padding: space.sm },
});
