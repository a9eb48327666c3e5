import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button.jsx';
import IconButton from '../../../components/IconButton.jsx';
import { colors } from '../../../constants/colors.js';
import { space, target } from '../../../constants/layout.js';
import PositionBar from './PositionBar.jsx';
import SpeedButton from './SpeedButton.jsx';

const SIDE_BUTTON = { size: target.large, ground: colors.neutralPale };

export default function PlayerBar({ player, onQuiz }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { lesson, cardNumber, position, isPlaying } = player;
  const isLastCard = cardNumber === lesson.cards.length - 1;
  const shouldOfferQuiz = onQuiz && isLastCard && !isPlaying;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
      {shouldOfferQuiz ? (
        <Button
          isLarge
          icon="help-circle"
          label={t('learn.takeQuiz')}
          onPress={onQuiz}
          style={styles.quiz}
        />
      ) : (
        <PositionBar player={player} />
      )}
      <View style={styles.buttons}>
        <IconButton
          {...SIDE_BUTTON}
          icon="chevron-back"
          label={t('player.previousCard')}
          isDisabled={cardNumber === 0}
          onPress={() => player.turnTo(cardNumber - 1)}
        />
        <IconButton
          size={target.large}
          icon="arrow-undo"
          label={t('player.backOneSentence')}
          onPress={() => player.moveTo(Math.max(0, position - 1), true)}
        />
        <IconButton
          size={72}
          ground={shouldOfferQuiz ? colors.neutralPale : colors.lime}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={player.togglePlay}
        />
        <SpeedButton />
        <IconButton
          {...SIDE_BUTTON}
          icon="chevron-forward"
          label={t('player.nextCard')}
          isDisabled={isLastCard && !onQuiz}
          onPress={() => (isLastCard ? onQuiz() : player.turnTo(cardNumber + 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  quiz: { marginVertical: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
