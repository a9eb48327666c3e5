import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import ProgressBar from '../../../components/ProgressBar.jsx';
import Row from '../../../components/Row.jsx';
import Screen from '../../../components/Screen.jsx';
import SpeakerButton from '../../../components/SpeakerButton.jsx';
import { colors } from '../../../constants/colors.js';
import { space } from '../../../constants/layout.js';
import { DOUBLE_TAP_MS } from '../../../constants/timing.js';
import { arrangeOptions, rightOption } from '../../../domain/learn/quiz.js';
import { useFollowScroll } from '../../../hooks/useFollowScroll.js';
import { useVoice } from '../../../hooks/useVoice.js';
import CourseRepair from '../CourseRepair.jsx';
import LessonLabels from '../LessonLabels.jsx';
import LessonPicture from '../LessonPicture.jsx';
import LineText from '../LineText.jsx';
import Explanation from './Explanation.jsx';
import OptionButton from './OptionButton.jsx';

/** One question, spoken on arrival. Give it a new key for each question. */
export default function QuestionView({ lesson, question, seed, number, total, onAnswer, onNext }) {
  const { t } = useTranslation();
  const voice = useVoice();
  const [chosen, setChosen] = useState(null);
  const [stage, setStage] = useState('asking');
  const isAnswered = stage !== 'asking';
  const { prompt, explanation } = question.lines;
  const options = arrangeOptions(question, seed);
  const right = rightOption(question);
  // A question that is all in French says so once, under its prompt.
  const isTranslated = lesson.textLanguage !== 'fr' && !prompt.isFallback;
  const { scroller, track } = useFollowScroll(voice.lineId ?? (isAnswered ? explanation.id : null));

  const say = (...lines) => voice.say({ path: lesson.quizAudioPath, lines });
  const ask = () => say(prompt, ...options);
  const explain = () => say(right, explanation);
  const askOnArrival = useEffectEvent(ask);
  useEffect(() => askOnArrival(), []);

  function pick(option) {
    if (!isAnswered) setChosen(option);
    say(option);
  }

  function confirm() {
    setStage('explaining');
    // Next takes Confirm's place, so a double tap would otherwise skip the explanation.
    setTimeout(() => setStage('done'), DOUBLE_TAP_MS);
    onAnswer(chosen.id);
    explain();
  }

  function judge(option) {
    if (isAnswered && option === right) return 'right';
    return isAnswered && option === chosen ? 'wrong' : undefined;
  }

  const action = isAnswered
    ? {
        icon: 'arrow-forward',
        label: t('quiz.next'),
        isDisabled: stage !== 'done',
        onPress: onNext,
      }
    : { icon: 'checkmark', label: t('quiz.confirm'), isDisabled: !chosen, onPress: confirm };
  const footer = (
    <Row>
      <SpeakerButton label={t('quiz.replay')} onPress={isAnswered ? explain : ask} />
      <Button isLarge style={styles.fill} {...action} />
    </Row>
  );
  // After the first question the labels give way to the options.
  const labels = <LessonLabels lesson={lesson} voice={lesson.quizVoice} />;

  return (
    <Screen footer={footer} isDense {...scroller}>
      <Row>
        <View style={styles.fill}>
          <ProgressBar percent={(100 * number) / total} label={t('quiz.title')} />
        </View>
        <AppText variant="tag">{`${number} / ${total}`}</AppText>
      </Row>
      {voice.hasFailed && <CourseRepair isVoice lessonId={lesson.id} />}
      {number === 1 && labels}
      <View
        style={[styles.prompt, voice.lineId === prompt.id && styles.spoken]}
        testID="prompt"
        {...track(prompt.id)}
      >
        {question.picture && (
          <LessonPicture isDescribed picture={question.picture} style={styles.picture} />
        )}
        <LineText line={prompt} variant="heading" isTranslated={lesson.textLanguage !== 'fr'} />
      </View>
      {options.map((option, place) => (
        <OptionButton
          key={option.id}
          option={option}
          place={place}
          isTranslated={isTranslated}
          isChosen={option === chosen}
          isSpoken={option.id === voice.lineId}
          verdict={judge(option)}
          onPress={() => pick(option)}
          {...track(option.id)}
        />
      ))}
      {isAnswered && (
        <Explanation
          line={explanation}
          isTranslated={isTranslated}
          isRight={chosen === right}
          {...track(explanation.id)}
        />
      )}
      {number > 1 && labels}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  prompt: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
  },
  spoken: { backgroundColor: colors.limePale },
  picture: { alignSelf: 'center', width: 184 },
});
