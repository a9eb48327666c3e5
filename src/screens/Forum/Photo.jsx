import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors.js';
import { radius } from '../../constants/layout.js';

/** A whole photo, uncropped. It is cached in memory only, so erasing leaves no copy on disk. */
export default function Photo({ uri, aspectRatio = 4 / 3, ...props }) {
  const { t } = useTranslation();
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={t('forum.photo.alt')}
      cachePolicy="memory"
      contentFit="contain"
      style={[styles.photo, { aspectRatio: Math.min(2, Math.max(3 / 4, aspectRatio)) }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.card, backgroundColor: colors.neutralPale },
});
