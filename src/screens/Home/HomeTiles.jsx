import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import IconDisc from '../../components/IconDisc.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
import Touchable from '../../components/Touchable.jsx';
import { colors } from '../../constants/colors.js';
import { cardSurface, space } from '../../constants/layout.js';

// Each tile has a colour of its own, to be found again by someone who cannot read its name.
const TILES = [
  { route: 'Learn', labelKey: 'home.learn', icon: 'school', ground: colors.success },
  { route: 'Games', labelKey: 'home.games', icon: 'game-controller', ground: colors.purple },
  { route: 'Farm', labelKey: 'home.farm', icon: 'sheep', ground: colors.orange },
  { route: 'Forum', labelKey: 'home.forum', icon: 'chatbubbles', ground: colors.blue },
  { route: 'Library', labelKey: 'home.library', icon: 'library', ground: colors.warningDark },
  { route: 'Settings', labelKey: 'home.settings', icon: 'settings', ground: colors.muted },
];

export default function HomeTiles({ onOpen }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.grid}>
      {TILES.map(({ route, labelKey, icon, ground }) => (
        <Touchable
          key={route}
          aria-label={t(labelKey)}
          onPress={() => onOpen(route)}
          style={[styles.tile, !isTextLarge && styles.half]}
        >
          <IconDisc name={icon} size={48} ground={ground} color={colors.onDark} />
          <AppText variant="label" isCentered>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexBasis: '48%' },
  // Two to a row, or one when large text makes a name too wide for half the screen.
  tile: {
    ...cardSurface,
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
  },
});
