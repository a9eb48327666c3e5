import Screen from '../../components/Screen.jsx';
import MoveButton from './MoveButton.jsx';

/** A page of a game. `action` is the props of the button that moves it on. */
export default function TurnPage({ banner, action, children }) {
  return (
    <Screen banner={banner} footer={action && <MoveButton testID="advance" isLarge {...action} />}>
      {children}
    </Screen>
  );
}
