import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import ContentTitle from '../../../components/ContentTitle.jsx';
import Icon from '../../../components/Icon.jsx';
import Pill from '../../../components/Pill.jsx';
import Row from '../../../components/Row.jsx';
import { colors } from '../../../constants/colors.js';
import { radius, space } from '../../../constants/layout.js';
import { formatDuration, formatPercent } from '../../../utils/formatNumbers.js';
import PictureCard from '../PictureCard.jsx';

export default memo(function PathStep({ lesson, number, progress = {}, isFirst, isLast, isNext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completed, bestQuizScore, isListened, isTaskDone } = progress;
  const score = Number.isFinite(bestQuizScore) && formatPercent(bestQuizScore);
  const track = [styles.track, completed && styles.passed];
  return (
    <View style={styles.step}>
      <View style={styles.rail} aria-hidden>
        <View style={[track, isFirst && styles.end]} />
        <View style={[styles.stop, isNext && styles.next, completed && styles.passed]}>
          {completed ? (
            <Icon name="checkmark" color={colors.onDark} />
          ) : (
            <AppText variant="tag">{number}</AppText>
          )}
        </View>
        <View style={[track, isLast && styles.end]} />
      </View>
      <PictureCard
        testID={`lesson-${lesson.id}`}
        picture={lesson.picture}
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        style={[styles.card, isNext && styles.nextCard]}
      >
        <ContentTitle of={lesson} />
        <Row shouldWrap style={styles.marks}>
          {isListened ? (
            <Pill tone="success" icon="headset" label={t('learn.listened')} />
          ) : (
            <Pill icon="time-outline" label={formatDuration(lesson.duration)} />
          )}
          {score &&
            (completed ? (
              <Pill tone="success" label={t('learn.passedWith', { score })} />
            ) : (
              <Pill tone="warning" icon="help-circle" label={score} />
            ))}
          {isTaskDone && <Pill tone="success" icon="footsteps" label={t('learn.taskDone')} />}
        </Row>
      </PictureCard>
    </View>
  );
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  track: { flex: 1, width: space.xs, backgroundColor: colors.line },
  end: { opacity: 0 },
  stop: {
    width: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  next: { backgroundColor: colors.lime },
  passed: { backgroundColor: colors.success },
  card: { flex: 1, marginVertical: space.xs },
  nextCard: { backgroundColor: colors.limePale },
  marks: { gap: space.xs },
});
