import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import InfoRow from '../../../components/InfoRow.jsx';
import { netOf } from '../../../domain/games/cooperative.js';
import { COST_LINES } from '../../../domain/games/season.js';
import Figure from '../Figure.jsx';
import { describeField, describeNet, describeSale, signedFrancs } from '../figures.js';
import LedgerRow from '../LedgerRow.jsx';
import TurnPage from '../TurnPage.jsx';

const ICONS = {
  seed: 'leaf',
  fertiliser: 'flask',
  tillage: 'construct',
  labour: 'body',
  other: 'cube',
};

export default function AloneView({ scenario, state, play, banner }) {
  const { t } = useTranslation();
  const season = state.history.at(-1);
  const { alone } = season;
  return (
    <TurnPage
      banner={banner}
      action={{
        icon: 'people',
        label: t('games.cooperative.join'),
        onPress: () => play({ type: 'join' }),
      }}
    >
      <Figure testID="net-alone" {...describeNet(t, netOf(alone))}>
        <AppText isCentered>{scenario.aloneStory}</AppText>
      </Figure>
      <Card title={describeField(t, season)}>
        <InfoRow icon="basket">{describeSale(t, season)}</InfoRow>
        <LedgerRow
          icon="storefront"
          label={t('games.lines.sales')}
          value={signedFrancs(alone.sales)}
        />
        {COST_LINES.map((line) => (
          <LedgerRow
            key={line}
            icon={ICONS[line]}
            label={t(`games.lines.${line}`)}
            value={signedFrancs(-alone[line])}
          />
        ))}
      </Card>
    </TurnPage>
  );
}
