import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Later from '../../../components/Later.jsx';
import Row from '../../../components/Row.jsx';
import { colors } from '../../../constants/colors.js';
import { space, target } from '../../../constants/layout.js';
import { formatDuration } from '../../../utils/formatNumbers.js';

/** Moves by whole sentences, so that the voice never starts in the middle of a word. */
export default function PositionBar({ player: { lesson, sentences, position, moveTo } }) {
  const { t } = useTranslation();
  const last = sentences.length - 1;
  return (
    <Row>
      <AppText variant="tag" color={colors.muted}>
        {formatDuration(position === 0 ? 0 : (sentences[position].cue?.[0] ?? 0))}
      </AppText>
      <View style={styles.track}>
        <Later>
          <Slider
            // The native slider drops aria-label.
            accessibilityLabel={t('player.position')}
            aria-valuemin={0}
            aria-valuemax={last}
            aria-valuenow={position}
            maximumValue={last}
            step={1}
            tapToSeek
            value={position}
            onSlidingComplete={(to) => moveTo(Math.round(to))}
            minimumTrackTintColor={colors.success}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.forestLight}
            style={styles.slider}
          />
        </Later>
      </View>
      <AppText variant="tag" color={colors.muted}>
        {formatDuration(lesson.duration)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: target.large, marginVertical: -space.xs },
  slider: { height: target.large },
});
