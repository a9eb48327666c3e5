import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import viewerPage from '../../../assets/pdf/viewer.html';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
import Loading from '../../components/Loading.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { usePdfViewer } from '../../hooks/usePdfViewer.js';
import { useServices } from '../../hooks/useServices.js';
import PdfToolbar from './PdfToolbar.jsx';

export default function PdfViewer({ pack, onShare, onTrouble }) {
  const { t } = useTranslation();
  const { SealedPage } = useServices();
  const { title, file } = pack.content;
  const isTextLarge = useIsTextLarge();
  const pageRef = useRef(null);
  const { view, turn, zoom, ...events } = usePdfViewer(pageRef, file, onTrouble);
  return (
    <>
      <Row isSpread style={styles.titleBar}>
        {/* In large text a long title would leave the page no room. */}
        <AppText variant="label">{isTextLarge ? null : title}</AppText>
        <IconButton icon="share-social" label={t('library.share')} onPress={onShare} />
      </Row>
      <View style={styles.sheet}>
        <SealedPage ref={pageRef} page={viewerPage} label={title} {...events} />
        {!view && (
          <View style={[StyleSheet.absoluteFill, styles.sheet]}>
            <Loading />
          </View>
        )}
      </View>
      <PdfToolbar view={view} onTurn={turn} onZoom={zoom} />
    </>
  );
}

const styles = StyleSheet.create({
  titleBar: { paddingLeft: space.lg, paddingRight: space.xs, backgroundColor: colors.card },
  sheet: { flex: 1, paddingVertical: 2, backgroundColor: colors.line },
});
