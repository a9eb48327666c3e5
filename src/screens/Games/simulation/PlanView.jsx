import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Notice from '../../../components/Notice.jsx';
import { isRisky } from '../../../domain/games/season.js';
import { nextRank } from '../../../domain/games/simulation.js';
import {
  announcedPrice,
  listPlans,
  newsPercent,
  readOutlook,
  rotationPercent,
} from '../../../domain/games/simulationPlan.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import CropCard from '../CropCard.jsx';
import { describeTrend, signedPercent } from '../figures.js';
import TurnPage from '../TurnPage.jsx';
import SowingView from './SowingView.jsx';

function listPills(t, { pricePercent, costPercent, isAffordable }) {
  const rotationKey =
    costPercent > 0 ? 'games.simulation.sameCrop' : 'games.simulation.afterLegume';
  return [
    pricePercent && {
      ...describeTrend(pricePercent),
      label: t('games.simulation.priceChange', { percent: signedPercent(pricePercent) }),
    },
    costPercent && {
      ...describeTrend(-costPercent),
      icon: 'repeat',
      label: t(rotationKey, { percent: signedPercent(costPercent) }),
    },
    !isAffordable && { icon: 'lock-closed', label: t('games.simulation.tooDear') },
  ];
}

export default function PlanView(props) {
  const { t } = useTranslation();
  const { scenario, state, banner } = props;
  const [chosen, setChosen] = useState(null);
  if (chosen) return <SowingView crop={chosen} onChangeCrop={() => setChosen(null)} {...props} />;

  const { forecast, news } = readOutlook(scenario, state);
  const goal = state.history.length === 0 && nextRank(scenario, state);
  const plans = listPlans(scenario, state);
  return (
    <TurnPage banner={banner}>
      {goal && (
        <Notice
          tone="warning"
          icon="star"
          title={t('games.simulation.goal', { amount: formatFrancs(goal.fromCash) })}
          message={t('games.simulation.livingNote', { amount: formatFrancs(scenario.livingCost) })}
        />
      )}
      <Notice icon={forecast.icon} title={forecast.text} />
      <Notice icon="storefront" message={news.text} />
      <AppText role="heading" variant="title">
        {t('games.season.chooseCrop')}
      </AppText>
      {scenario.crops.map((crop) => {
        const isAffordable = plans.some((plan) => plan.crop === crop);
        return (
          <CropCard
            key={crop.id}
            crop={crop}
            pricePerKg={announcedPrice(crop, news)}
            isAtRisk={isRisky(scenario, crop, forecast)}
            pills={listPills(t, {
              pricePercent: newsPercent(crop, news),
              costPercent: rotationPercent(scenario, state, crop),
              isAffordable,
            })}
            isDisabled={!isAffordable}
            onPress={() => setChosen(crop)}
          />
        );
      })}
    </TurnPage>
  );
}
