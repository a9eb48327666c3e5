import { StyleSheet, View } from 'react-native';
import { space } from '../constants/layout.js';
import { useIsTextLarge } from './largeText.js';
import Row from './Row.jsx';

/** Words between two marks. Large text goes beneath them, where its words fit whole. */
export default function FlankedWords({ before, after, shouldStayBeside, children }) {
  const isStacked = useIsTextLarge() && !shouldStayBeside;
  return (
    <>
      <Row isSpread style={styles.marks}>
        {before}
        {!isStacked && <View style={styles.words}>{children}</View>}
        {after}
      </Row>
      {isStacked && <View>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({ marks: { gap: space.md }, words: { flex: 1 } });
