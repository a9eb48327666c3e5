import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import { space, target } from '../constants/layout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import { useIsTextLarge } from './largeText.js';
import Row from './Row.jsx';

/** With large text the title grows less than the rest, since it cannot be scrolled away. */
export default function Header({ title, isOnline, onBack }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        size={target.large}
        color={colors.lime}
        onPress={onBack}
      />
      <AppText
        role="heading"
        variant={isTextLarge ? 'tag' : 'title'}
        color={colors.lime}
        style={styles.title}
      >
        {title}
      </AppText>
      {!isOnline && (
        <View accessible role="img" aria-label={t('common.offline')}>
          <Icon name="cloud-offline-outline" color={colors.onDark} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingRight: space.lg, backgroundColor: colors.forest },
  title: { flex: 1 },
});
