import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { GAMES } from '../../domain/games/games.js';
import BestScore from './BestScore.jsx';
import Figure from './Figure.jsx';
import { formatScore } from './figures.js';
import Stars from './Stars.jsx';

/** Opens the last screen of a game. */
export default function ScoreBanner({ game, state, title, stars, maxStars }) {
  const { t } = useTranslation();
  const score = GAMES[game].score(state);
  return (
    <View style={styles.banner}>
      <Stars stars={stars} total={maxStars} />
      <AppText role="heading" variant="title" color={colors.onDark} isCentered>
        {title}
      </AppText>
      <Figure
        testID="score"
        icon="ribbon"
        label={t('games.score')}
        value={formatScore(t, game, score)}
        style={styles.score}
      >
        <BestScore game={game} score={stars > 0 ? score : undefined} />
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.forestLight,
  },
  score: { alignSelf: 'stretch' },
});
