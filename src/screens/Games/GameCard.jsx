import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
import Row from '../../components/Row.jsx';
import { space } from '../../constants/layout.js';
import BestScore from './BestScore.jsx';
import ScenarioPicture from './ScenarioPicture.jsx';

const ICONS = { simulation: 'leaf', cooperative: 'people', accounting: 'calculator' };

export default function GameCard({ game, scenario, onPress }) {
  const isTextLarge = useIsTextLarge();
  const { title, summary, picture } = scenario;
  return (
    <Card
      testID={`game-${game}`}
      aria-label={title}
      icon={ICONS[game]}
      title={title}
      onPress={onPress}
    >
      <View style={[styles.body, !isTextLarge && styles.sideBySide]}>
        <ScenarioPicture picture={picture} style={!isTextLarge && styles.thumbnail} />
        <AppText>{summary}</AppText>
      </View>
      <Row>
        <BestScore game={game} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: '46%' },
});
