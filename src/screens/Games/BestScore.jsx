import { useTranslation } from 'react-i18next';
import Pill from '../../components/Pill.jsx';
import { useBestScore } from '../../hooks/useGames.js';
import { formatScore } from './figures.js';

/** With the `score` of a finished game, it says whether that one is the record. */
export default function BestScore({ game, score }) {
  const { t } = useTranslation();
  const best = useBestScore(game);
  if (best === undefined) return <Pill icon="trophy-outline" label={t('games.noBest')} />;
  const isBest = score > 0 && score >= best;
  const label = isBest ? t('games.isBest') : t('games.best', { score: formatScore(t, game, best) });
  return <Pill tone="warning" icon="trophy" label={label} />;
}
