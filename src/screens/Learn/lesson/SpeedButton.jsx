import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { target } from '../../../constants/layout.js';
import { changeSpeechRate } from '../../../store/playback/playbackThunks.js';
import { selectSpeechRate } from '../../../store/settings/settingsSlice.js';
import { formatNumber } from '../../../utils/formatNumbers.js';

// On foot, by bicycle, by car: speeds that need no reading. Slower comes first, as it is wanted most.
const SPEEDS = [
  { rate: 1, icon: 'bicycle' },
  { rate: 0.8, icon: 'walk' },
  { rate: 1.3, icon: 'car' },
];

export default memo(function SpeedButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rate = useSelector(selectSpeechRate);
  const at = Math.max(
    0,
    SPEEDS.findIndex((speed) => speed.rate === rate),
  );
  const speed = `×${formatNumber(rate)}`;
  return (
    <Touchable
      testID="speed"
      aria-label={t('player.speed', { speed })}
      onPress={() => dispatch(changeSpeechRate(SPEEDS[(at + 1) % SPEEDS.length].rate))}
      style={styles.button}
    >
      <Icon name={SPEEDS[at].icon} size={26} />
      <AppText variant="tag">{speed}</AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: target.large,
    minHeight: target.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
