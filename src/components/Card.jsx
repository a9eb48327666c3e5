import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { cardSurface, space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import FlankedWords from './FlankedWords.jsx';
import Icon from './Icon.jsx';
import IconDisc from './IconDisc.jsx';
import Pill from './Pill.jsx';
import Row from './Row.jsx';
import Touchable from './Touchable.jsx';

/** A white card. With `onPress` it is one button with a chevron, so it must hold no other control. */
export default function Card({ icon, title, pill, onPress, style, children, ...props }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, style]} {...(onPress && { onPress })} {...props}>
      {title !== undefined && (
        <FlankedWords
          shouldStayBeside={!icon}
          before={icon && <IconDisc name={icon} />}
          after={onPress && <Icon name="chevron-forward" color={colors.muted} />}
        >
          <Row shouldWrap isSpread style={styles.title}>
            <AppText variant="heading">{title}</AppText>
            {pill && <Pill {...pill} />}
          </Row>
        </FlankedWords>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.lg, gap: space.sm },
  title: { rowGap: space.xs },
});
