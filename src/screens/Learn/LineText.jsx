import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { colors } from '../../constants/colors.js';

/** A sentence of a pack. A draft has its French beneath, and French that stands in says so. */
export default memo(function LineText({ line, variant = 'lesson', isTranslated }) {
  const { t } = useTranslation();
  const note = line.isDraft ? line.french : isTranslated && line.isFallback && t('common.inFrench');
  return (
    <View style={styles.text}>
      <AppText variant={variant}>{line.text}</AppText>
      {Boolean(note) && (
        <AppText variant="caption" color={colors.muted}>
          {note}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
