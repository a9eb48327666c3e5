import RescueNotice from '../../components/RescueNotice.jsx';
import { useAutomaticCopy } from '../../hooks/useAutomaticCopy.js';

export default function HomeRescue({ onOpen }) {
  return useAutomaticCopy().hasRescue && <RescueNotice onOpen={onOpen} />;
}
