import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { radius, space } from '../../constants/layout.js';

/** Where the game stands: one segment for each turn, and one figure to watch. */
export default function TurnBanner({ title, number, total, icon, value, valueLabel }) {
  return (
    <View testID="turn" style={styles.banner}>
      <Row shouldWrap isSpread>
        <AppText variant="label" color={colors.onDark}>
          {title}
        </AppText>
        <Row>
          <View accessible role="img" aria-label={valueLabel}>
            <Icon name={icon} color={colors.lime} />
          </View>
          <AppText variant="title" color={colors.lime}>
            {value}
          </AppText>
        </Row>
      </Row>
      <Row style={styles.track}>
        {Array.from({ length: total }, (_, at) => (
          <View key={at} style={[styles.segment, at < number && styles.reached]} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.forestLight,
  },
  track: { gap: space.xs },
  segment: {
    flex: 1,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.forest,
  },
  reached: { backgroundColor: colors.lime },
});
