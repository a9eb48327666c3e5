import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Notice from '../../../components/Notice.jsx';
import { formatPercent } from '../../../utils/formatNumbers.js';
import Figure from '../Figure.jsx';
import { describePass } from '../figures.js';
import MoveButton from '../MoveButton.jsx';
import TurnPage from '../TurnPage.jsx';
import Statement from './Statement.jsx';

export default function ResultView({ scenario, state, play, attempt }) {
  const { t } = useTranslation();
  const { exercise, questions, rightCount, percent } = attempt;
  return (
    <TurnPage
      action={{
        icon: 'podium',
        label: t('games.accounting.levels'),
        onPress: () => play({ type: 'leave' }),
      }}
    >
      <Figure
        testID="percent"
        value={formatPercent(percent)}
        {...describePass(t, percent >= scenario.passPercent)}
      >
        <AppText isCentered>
          {t('games.accounting.rightCount', { right: rightCount, total: questions.length })}
        </AppText>
      </Figure>
      <Statement exercise={exercise} answers={state.attempt.answers} />
      <Notice icon="bulb" message={exercise.conclusion} />
      <MoveButton
        variant="secondary"
        icon="refresh"
        label={t('games.accounting.again')}
        onPress={() => play({ type: 'begin', exerciseId: exercise.id })}
      />
    </TurnPage>
  );
}
