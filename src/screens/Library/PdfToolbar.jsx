import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';

export default function PdfToolbar({ view, onTurn, onZoom }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { page = 0, pageCount = 0, isSmallest = true, isLargest = true } = view ?? {};
  return (
    <Row shouldWrap style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
      <View aria-live="polite" style={styles.place}>
        <AppText variant="label" isCentered>
          {view ? t('library.page', { page, total: pageCount }) : t('common.loading')}
        </AppText>
      </View>
      <IconButton
        icon="chevron-back"
        ground={colors.lime}
        label={t('library.previousPage')}
        isDisabled={page <= 1}
        onPress={() => onTurn(-1)}
      />
      <Row style={styles.zoom}>
        <IconButton
          icon="remove"
          ground={colors.neutralPale}
          label={t('library.zoomOut')}
          isDisabled={isSmallest}
          onPress={() => onZoom(-1)}
        />
        <IconButton
          icon="add"
          ground={colors.neutralPale}
          label={t('library.zoomIn')}
          isDisabled={isLargest}
          onPress={() => onZoom(1)}
        />
      </Row>
      <IconButton
        icon="chevron-forward"
        ground={colors.lime}
        label={t('library.nextPage')}
        isDisabled={page >= pageCount}
        onPress={() => onTurn(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    rowGap: space.xs,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
  },
  place: { width: '100%' },
  zoom: { flex: 1, justifyContent: 'center', gap: space.lg },
});
