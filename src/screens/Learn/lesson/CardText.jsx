import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import ContentTitle from '../../../components/ContentTitle.jsx';
import Icon from '../../../components/Icon.jsx';
import Row from '../../../components/Row.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { colors } from '../../../constants/colors.js';
import { space, target } from '../../../constants/layout.js';
import { useFollowScroll } from '../../../hooks/useFollowScroll.js';
import CourseRepair from '../CourseRepair.jsx';
import LessonLabels from '../LessonLabels.jsx';
import LineText from '../LineText.jsx';
import TaskCheck from './TaskCheck.jsx';

const KIND_ICONS = { mistake: 'close-circle', recap: 'bulb', task: 'footsteps' };

/** One card's sentences. The one being spoken is lit, and tapping another plays from there. */
export default function CardText({ card, player }) {
  const { t } = useTranslation();
  const { lesson, sentences, position } = player;
  const current = sentences[position];
  const { scroller, track } = useFollowScroll(player.hasFailed ? 'repair' : current.id);
  const isFirstCard = card === lesson.cards[0];
  const isLastCard = card === lesson.cards.at(-1);
  const heading = KIND_ICONS[card.kind] ? t(`learn.cardKind.${card.kind}`) : lesson.title;
  // After the first card the labels give way to the sentences.
  const labels = <LessonLabels lesson={lesson} voice={lesson.voice} />;

  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content} {...scroller}>
      {player.hasFailed && (
        <View {...track('repair')}>
          <CourseRepair isVoice lessonId={lesson.id} />
        </View>
      )}
      <Row>
        <Icon name={KIND_ICONS[card.kind] ?? 'book'} size={18} color={colors.forestLight} />
        <ContentTitle of={isFirstCard ? lesson : { title: heading }} color={colors.forestLight} />
      </Row>
      {isFirstCard && labels}
      {card.sentences.map((line) => (
        <Touchable
          key={line.id}
          testID={line === current ? 'current-sentence' : undefined}
          onPress={() => player.moveTo(sentences.indexOf(line), true)}
          style={[styles.sentence, line === current && styles.current]}
          {...track(line.id)}
        >
          <LineText line={line} isTranslated={lesson.textLanguage !== 'fr'} />
          {line.isSafety && <Icon name="warning" size={20} color={colors.orange} />}
        </Touchable>
      ))}
      {card.kind === 'task' && <TaskCheck lessonId={lesson.id} />}
      {!isFirstCard && labels}
      {isLastCard && (
        <AppText variant="caption" color={colors.muted}>
          {[
            lesson.voice?.isSynthetic && t('learn.syntheticVoice'),
            !lesson.isReviewed && t('learn.unreviewed'),
          ]
            .filter(Boolean)
            .join(' ')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  sentence: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: target.large,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: space.xs,
    borderLeftColor: 'transparent',
    borderRadius: space.xs,
  },
  current: { backgroundColor: colors.limePale, borderLeftColor: colors.forestLight },
});
