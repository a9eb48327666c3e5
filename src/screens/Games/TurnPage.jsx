import Button from '../../components/Button.jsx';
import Screen from '../../components/Screen.jsx';

/** A page of a game. `action` is the props of the button that moves it on. */
export default function TurnPage({ banner, action, children }) {
  return (
    <Screen banner={banner} footer={action && <Button testID="advance" isLarge {...action} />}>
      {children}
    </Screen>
  );
}
