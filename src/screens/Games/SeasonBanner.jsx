import { useTranslation } from 'react-i18next';
import { seasonNumber } from '../../domain/games/season.js';
import { describeSeason } from './figures.js';
import TurnBanner from './TurnBanner.jsx';

export default function SeasonBanner({ state, ...props }) {
  const { t } = useTranslation();
  return (
    <TurnBanner
      title={describeSeason(t, state)}
      number={seasonNumber(state)}
      total={state.seasons}
      {...props}
    />
  );
}
