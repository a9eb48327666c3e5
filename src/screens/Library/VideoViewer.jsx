import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Loading from '../../components/Loading.jsx';
import { useFileSource } from '../../hooks/useFileSource.js';
import ItemLanguage from './ItemLanguage.jsx';
import VideoPlayer from './VideoPlayer.jsx';

export default function VideoViewer({ pack, onShare, onTrouble }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { title, file, isSynthetic, isUnreviewed } = pack.content;
  const source = useFileSource(file);

  // Unmounting releases the player, which stops the video as soon as its screen is left.
  if (!isFocused) return null;
  if (!source) return <Loading />;
  return (
    <VideoPlayer source={source} label={title} onTrouble={onTrouble}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <ItemLanguage pack={pack} />
      {isSynthetic && (
        <InfoRow icon="volume-high-outline" variant="caption">
          {t('library.syntheticVoice')}
        </InfoRow>
      )}
      {isUnreviewed && (
        <InfoRow icon="information-circle-outline" variant="caption">
          {t('library.unreviewed')}
        </InfoRow>
      )}
      <Button
        variant="secondary"
        icon="share-social"
        label={t('library.shareVideo')}
        onPress={onShare}
      />
    </VideoPlayer>
  );
}
