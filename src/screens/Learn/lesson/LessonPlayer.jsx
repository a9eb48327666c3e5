import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsTextLarge } from '../../../components/largeText.js';
import { colors } from '../../../constants/colors.js';
import { radius, space } from '../../../constants/layout.js';
import { useLessonPlayer } from '../../../hooks/useLessonPlayer.js';
import { finishListening } from '../../../store/progress/progressThunks.js';
import LessonPicture from '../LessonPicture.jsx';
import CardText from './CardText.jsx';
import PlayerBar from './PlayerBar.jsx';

export default function LessonPlayer({ lessons, start }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  // The picture stays in sight while the text scrolls beneath it.
  const pictureHeight = height * (useIsTextLarge() ? 0.24 : 0.37);
  const player = useLessonPlayer(lessons, start);
  const { lesson, cardNumber } = player;
  const card = lesson.cards[cardNumber];

  function takeQuiz() {
    dispatch(finishListening(lesson.id));
    navigation.replace('Quiz', { lessonId: lesson.id });
  }

  return (
    <View style={styles.screen}>
      <View style={styles.stage}>
        <View style={styles.dots} aria-hidden>
          {lesson.cards.map(({ id }, at) => (
            <View key={id} style={[styles.dot, at <= cardNumber && styles.reached]} />
          ))}
        </View>
        <LessonPicture isDescribed picture={card.picture} maxWidth={(pictureHeight * 4) / 3} />
      </View>
      <CardText key={`${lesson.id}/${card.id}`} card={card} player={player} />
      <PlayerBar player={player} onQuiz={lesson.quiz.length > 0 && takeQuiz} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  stage: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  dots: { flexDirection: 'row', gap: space.xs },
  dot: { flex: 1, height: space.xs, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.success },
});
