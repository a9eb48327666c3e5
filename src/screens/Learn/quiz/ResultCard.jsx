import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import IconDisc from '../../../components/IconDisc.jsx';
import SpeakerButton from '../../../components/SpeakerButton.jsx';
import { colors, tones } from '../../../constants/colors.js';
import { radius, space } from '../../../constants/layout.js';
import { useSpokenPrompt } from '../../../hooks/useSpokenPrompt.js';

export default function ResultCard({ isSuccess, figure, title, message, promptName }) {
  const prompt = useSpokenPrompt(promptName, { shouldPlayOnArrival: true });
  const { ground, ink } = isSuccess ? tones.success : tones.warning;
  return (
    <View style={[styles.card, { backgroundColor: ground }]}>
      <IconDisc
        name={isSuccess ? 'trophy' : 'refresh'}
        size={72}
        ground={ink}
        color={colors.onDark}
      />
      <AppText variant="display" color={ink}>
        {figure}
      </AppText>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      <SpeakerButton {...prompt} style={styles.speaker} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs, padding: space.lg, borderRadius: radius.card },
  speaker: { position: 'absolute', top: space.md, right: space.md },
});
