import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { cardSurface, space } from '../constants/layout.js';
import AppText from './AppText.jsx';
import ContentTitle from './ContentTitle.jsx';
import IconDisc from './IconDisc.jsx';
import { useIsTextLarge } from './largeText.js';
import Picture from './Picture.jsx';
import Touchable from './Touchable.jsx';

/** The one obvious next step, on Home and in Learn. See useNextStep. */
export default function ContinueCard({ lesson, isQuiz, hasBegun, source, onPress }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const lessonKey = hasBegun ? 'learn.continueLesson' : 'learn.start';
  const action = t(isQuiz ? 'learn.takeQuiz' : lessonKey);
  return (
    <Touchable
      testID="continue"
      aria-label={`${action} : ${lesson.title}`}
      onPress={onPress}
      style={[styles.card, !isTextLarge && styles.row]}
    >
      <View style={styles.cover}>
        <Picture source={source} style={styles.picture} />
        <IconDisc name={isQuiz ? 'help' : 'play'} ground={colors.forest} color={colors.lime} />
      </View>
      <View style={!isTextLarge && styles.words}>
        <AppText variant="heading">{action}</AppText>
        <ContentTitle of={lesson} variant="caption" noteColor={colors.forestLight} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    gap: space.md,
    padding: space.sm,
    backgroundColor: colors.lime,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', width: 72, aspectRatio: 1 },
  words: { flex: 1 },
});
