import ContinueCard from '../../components/ContinueCard.jsx';
import { useNextStep } from '../../hooks/useNextStep.js';

/** Apart from the rest of Home, which then need not be drawn again as the learner moves on. */
export default function HomeNextStep() {
  const nextStep = useNextStep();
  return nextStep && <ContinueCard {...nextStep} />;
}
