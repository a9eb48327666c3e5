import { useTranslation } from 'react-i18next';
import { describeNextStep } from '../figures.js';
import TurnPage from '../TurnPage.jsx';
import Comparison from './Comparison.jsx';

export default function CompareView({ state, play, banner }) {
  const { t } = useTranslation();
  const { alone, member } = state.history.at(-1);
  return (
    <TurnPage
      banner={banner}
      action={describeNextStep(t, state.history.length < state.seasons, play)}
    >
      <Comparison alone={alone} member={member.account} message={member.outcome} />
    </TurnPage>
  );
}
