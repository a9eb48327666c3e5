import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import Loading from '../../components/Loading.jsx';
import Notice from '../../components/Notice.jsx';
import { useServices } from '../../hooks/useServices.js';
import { formatMegabytes } from '../../utils/formatNumbers.js';
import Photo from './Photo.jsx';

/** A photo costs data, so it states its size and is fetched only when tapped. */
export default function PostPhoto({ photoUrl, sizeBytes, width, height }) {
  const { t } = useTranslation();
  const { forum } = useServices();
  const [status, setStatus] = useState('closed');

  if (status === 'loading' || status === 'shown') {
    return (
      <View>
        <Photo
          uri={forum.locatePhoto(photoUrl)}
          aspectRatio={width / height}
          onLoad={() => setStatus('shown')}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <Loading />
          </View>
        )}
      </View>
    );
  }
  return (
    <>
      {status === 'failed' && <Notice tone="warning" message={t('forum.photo.unreachable')} />}
      <Button
        variant="secondary"
        icon="image-outline"
        testID="forum-show-photo"
        label={t('forum.photo.show', { size: formatMegabytes(sizeBytes) })}
        onPress={() => setStatus('loading')}
      />
    </>
  );
}
