import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Notice from '../../../components/Notice.jsx';
import { seasonAt } from '../../../domain/games/cooperative.js';
import { drawSky, isRisky } from '../../../domain/games/season.js';
import { useIsPausing } from '../../../hooks/useGames.js';
import CropCard from '../CropCard.jsx';
import { formatArea } from '../figures.js';
import TurnPage from '../TurnPage.jsx';

export default function FieldView({ scenario, state, play, banner }) {
  const { t } = useTranslation();
  const isPausing = useIsPausing();
  const { story, areaHa } = seasonAt(scenario, state.history.length);
  const { forecast } = drawSky(scenario, state.seed, state.history.length);
  return (
    <TurnPage banner={banner}>
      <Notice
        icon="resize"
        title={t('games.cooperative.area', { area: formatArea(areaHa) })}
        message={story}
      />
      <Notice icon={forecast.icon} title={forecast.text} />
      <AppText role="heading" variant="title">
        {t('games.season.chooseCrop')}
      </AppText>
      {scenario.crops.map((crop) => (
        <CropCard
          key={crop.id}
          crop={crop}
          isAtRisk={isRisky(scenario, crop, forecast)}
          isDisabled={isPausing}
          onPress={() => play({ type: 'sow', cropId: crop.id })}
        />
      ))}
    </TurnPage>
  );
}
