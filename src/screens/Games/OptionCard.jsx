import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/colors.js';
import { inputSurface, target } from '../../constants/layout.js';

/** One radio button of a group, with room for what the choice means. */
export default function OptionCard({ title, value, isChosen, children, ...props }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      style={[styles.option, isChosen && styles.chosen]}
      {...props}
    >
      <Row>
        <Icon name={isChosen ? 'checkmark-circle' : 'ellipse-outline'} />
        <Row shouldWrap isSpread style={styles.words}>
          <AppText variant="label">{title}</AppText>
          {value && <AppText variant="heading">{value}</AppText>}
        </Row>
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { ...inputSurface, justifyContent: 'center', minHeight: target.large },
  chosen: { backgroundColor: colors.limePale, borderColor: colors.forestLight },
  words: { flex: 1, rowGap: 0 },
});
