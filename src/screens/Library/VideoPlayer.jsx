import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import Screen from '../../components/Screen.jsx';
import { colors } from '../../constants/colors.js';
import { useVideo } from '../../hooks/useVideo.js';

const BUTTONS = {
  playing: { icon: 'pause', labelKey: 'packs.pause' },
  paused: { icon: 'play', labelKey: 'library.open.video' },
  ended: { icon: 'refresh', labelKey: 'library.replay' },
};

export default function VideoPlayer({ source, label, onTrouble, children }) {
  const { t } = useTranslation();
  const { player, state, toggle } = useVideo(source, onTrouble);
  const { icon, labelKey } = BUTTONS[state];
  return (
    <Screen
      banner={
        <View role="group" aria-label={label} style={styles.stage}>
          <VideoView player={player} contentFit="contain" playsInline style={styles.video} />
        </View>
      }
      footer={<Button isLarge icon={icon} label={t(labelKey)} onPress={toggle} />}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', aspectRatio: 1, backgroundColor: colors.forest },
  video: { width: '100%', height: '100%' },
});
