import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import { findById } from '../../domain/games/season.js';
import Figure from './Figure.jsx';
import { describeTrend, signedPercent } from './figures.js';
import ScenarioPicture from './ScenarioPicture.jsx';
import TurnPage from './TurnPage.jsx';

export default function WeatherView({ scenario, state, play, banner }) {
  const { t } = useTranslation();
  const season = state.history.at(-1);
  const percent = Math.round(100 * season.weatherFactor) - 100;
  const effect =
    percent === 0
      ? { icon: 'leaf', value: t('games.season.noEffect') }
      : { ...describeTrend(percent), value: signedPercent(percent) };
  return (
    <TurnPage
      banner={banner}
      action={{
        icon: 'basket',
        label: t('games.season.harvest'),
        onPress: () => play({ type: 'harvest' }),
      }}
    >
      <ScenarioPicture picture={findById(scenario.weathers, season.weather.id)?.picture} />
      <AppText testID="weather" role="heading" variant="title">
        {season.weather.title}
      </AppText>
      <Figure label={t('games.season.effect')} {...effect} />
      <AppText>{season.weather.story}</AppText>
    </TurnPage>
  );
}
