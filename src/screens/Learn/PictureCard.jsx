import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../components/largeText.js';
import Touchable from '../../components/Touchable.jsx';
import { cardSurface, space } from '../../constants/layout.js';
import LessonPicture from './LessonPicture.jsx';

/** A card that a non-reader knows by its picture. */
export default function PictureCard({ picture, style, children, ...props }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable style={[styles.card, !isTextLarge && styles.row, style]} {...props}>
      <LessonPicture picture={picture} style={styles.picture} />
      <View style={[styles.words, !isTextLarge && styles.beside]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: space.md, padding: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 104, borderRadius: space.sm },
  words: { gap: space.xs, paddingRight: space.xs },
  beside: { flex: 1 },
});
