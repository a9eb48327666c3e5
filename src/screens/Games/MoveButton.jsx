import Button from '../../components/Button.jsx';
import { useIsPausing } from '../../hooks/useGames.js';

/** A Button that makes a move, and so waits out the pause after the last one. */
export default function MoveButton({ isDisabled, ...props }) {
  const isPausing = useIsPausing();
  return <Button isDisabled={isPausing || isDisabled} {...props} />;
}
