import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { cardSurface, space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconDisc from './IconDisc.jsx';
import { useIsTextLarge } from './largeText.js';
import Pill from './Pill.jsx';
import Row from './Row.jsx';
import Touchable from './Touchable.jsx';

/** Large text would break a word between the icon and the chevron, so it goes under them. */
function Heading({ icon, title, pill, hasChevron }) {
  const isStacked = useIsTextLarge() && Boolean(icon);
  const words = (
    <Row shouldWrap isSpread style={[styles.title, !isStacked && styles.beside]}>
      <AppText variant="heading">{title}</AppText>
      {pill && <Pill {...pill} />}
    </Row>
  );
  return (
    <>
      <Row isSpread style={styles.heading}>
        {icon && <IconDisc name={icon} />}
        {!isStacked && words}
        {hasChevron && <Icon name="chevron-forward" color={colors.muted} />}
      </Row>
      {isStacked && words}
    </>
  );
}

/** A white card. With `onPress` it is one button with a chevron, so it must hold no other control. */
export default function Card({ icon, title, pill, onPress, style, children, ...props }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, style]} {...(onPress && { onPress })} {...props}>
      {title !== undefined && (
        <Heading icon={icon} title={title} pill={pill} hasChevron={Boolean(onPress)} />
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.lg, gap: space.sm },
  heading: { gap: space.md },
  title: { rowGap: space.xs },
  beside: { flex: 1 },
});
