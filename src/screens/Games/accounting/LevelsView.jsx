import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import InfoRow from '../../../components/InfoRow.jsx';
import Notice from '../../../components/Notice.jsx';
import { bestPercent, countPassed, isPassed } from '../../../domain/games/accounting.js';
import { GAMES } from '../../../domain/games/games.js';
import { useIsPausing } from '../../../hooks/useGames.js';
import { formatPercent } from '../../../utils/formatNumbers.js';
import { describePass } from '../figures.js';
import ScoreBanner from '../ScoreBanner.jsx';
import TurnBanner from '../TurnBanner.jsx';
import TurnPage from '../TurnPage.jsx';

export default function LevelsView({ scenario, state, play }) {
  const { t } = useTranslation();
  const isPausing = useIsPausing();
  const { passed, total } = countPassed(scenario, state);
  const isWon = passed === total;
  const banner = isWon ? (
    <ScoreBanner
      game="accounting"
      state={state}
      title={scenario.victory.title}
      stars={passed}
      maxStars={total}
    />
  ) : (
    <TurnBanner
      title={t('games.accounting.passedCount', { passed, total })}
      number={passed}
      total={total}
      icon="star"
      valueLabel={t('games.score')}
      value={GAMES.accounting.score(state)}
    />
  );

  function renderLevel(exercise, at) {
    const percent = bestPercent(state, exercise);
    const isTried = percent !== undefined;
    return (
      <Card
        key={exercise.id}
        testID={`level-${at + 1}`}
        icon="book"
        title={exercise.title}
        pill={isTried && describePass(t, isPassed(scenario, state, exercise))}
        isDisabled={isPausing}
        onPress={() => play({ type: 'begin', exerciseId: exercise.id })}
      >
        <InfoRow icon="podium" variant="label">
          {t('games.accounting.level', { number: at + 1 })}
        </InfoRow>
        <AppText>{exercise.hint}</AppText>
        {isTried && (
          <InfoRow icon="ribbon">
            {t('games.accounting.bestPercent', { percent: formatPercent(percent) })}
          </InfoRow>
        )}
      </Card>
    );
  }

  return (
    <TurnPage banner={banner}>
      <Notice
        message={
          isWon
            ? scenario.victory.message
            : t('games.accounting.passMark', { percent: formatPercent(scenario.passPercent) })
        }
      />
      {scenario.exercises.map(renderLevel)}
    </TurnPage>
  );
}
