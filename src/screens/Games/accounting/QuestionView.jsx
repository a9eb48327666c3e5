import { useTranslation } from 'react-i18next';
import TurnBanner from '../TurnBanner.jsx';
import TurnPage from '../TurnPage.jsx';
import LeaveButton from './LeaveButton.jsx';
import SortQuestion from './SortQuestion.jsx';
import Statement from './Statement.jsx';
import SumQuestion from './SumQuestion.jsx';

export default function QuestionView({ scenario, state, play, attempt }) {
  const { t } = useTranslation();
  const { exercise, questions, question, answer, rightCount } = attempt;
  const place = { number: questions.indexOf(question) + 1, total: questions.length };
  const onAnswer = (given) => play({ type: 'answer', questionId: question.id, given });
  return (
    <TurnPage
      banner={
        <TurnBanner
          title={t('games.accounting.question', place)}
          icon="checkmark-circle"
          valueLabel={t('games.accounting.rightAnswers')}
          value={rightCount}
          {...place}
        />
      }
      // It holds its place from the start, so it never appears under a finger that taps twice.
      action={{
        icon: 'arrow-forward',
        label: t('common.continue'),
        isDisabled: !answer,
        onPress: () => play({ type: 'next' }),
      }}
    >
      {question.type === 'sort' ? (
        <SortQuestion exercise={exercise} question={question} answer={answer} onAnswer={onAnswer} />
      ) : (
        <>
          <SumQuestion
            question={question}
            answer={answer}
            explanation={scenario.explanations[question.type]}
            onAnswer={onAnswer}
          />
          <Statement exercise={exercise} answers={state.attempt.answers} />
        </>
      )}
      {!answer && <LeaveButton onLeave={() => play({ type: 'leave' })} />}
    </TurnPage>
  );
}
