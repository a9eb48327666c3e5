import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/Screen.jsx';
import { PASS_MARK } from '../../../domain/learn/quiz.js';
import { useNextStep } from '../../../hooks/useNextStep.js';
import { selectCourseOfLesson } from '../../../store/lessons/courseSelectors.js';
import { selectProgress } from '../../../store/progress/progressSelectors.js';
import { formatPercent } from '../../../utils/formatNumbers.js';
import CompletionButton from '../course/CompletionButton.jsx';
import Mistakes from './Mistakes.jsx';
import ResultCard from './ResultCard.jsx';

export default function QuizResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { lessonId, score, missedIds } = route.params;
  const best = useSelector((state) => selectProgress(state)[lessonId]?.bestQuizScore ?? score);
  const course = useSelector((state) => selectCourseOfLesson(state, lessonId));
  const nextStep = useNextStep();
  const mistakes = useMemo(
    () => missedIds.map((questionId) => ({ lessonId, questionId })),
    [lessonId, missedIds],
  );
  const isPassed = score >= PASS_MARK;

  const retake = {
    icon: 'refresh',
    label: t('quiz.retake'),
    onPress: () => navigation.replace('Quiz', { lessonId }),
  };
  const goOn = {
    icon: 'arrow-forward',
    label: t('common.continue'),
    onPress: () => (nextStep ? navigation.replace(...nextStep.route) : navigation.goBack()),
  };

  return (
    <Screen footer={<Button isLarge {...(isPassed ? goOn : retake)} />}>
      <ResultCard
        isSuccess={isPassed}
        figure={formatPercent(score)}
        title={t(isPassed ? 'quiz.passed' : 'quiz.failed')}
        message={t(best >= PASS_MARK ? 'quiz.best' : 'quiz.passMark', {
          score: formatPercent(Math.max(best, PASS_MARK)),
        })}
        promptName={isPassed ? 'quizPassed' : 'quizFailed'}
      />
      {course && <CompletionButton course={course} />}
      <Mistakes mistakes={mistakes} />
      {isPassed && <Button isLarge variant="secondary" {...retake} />}
    </Screen>
  );
}
