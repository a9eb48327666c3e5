import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import Field from '../../components/Field.jsx';
import Notice from '../../components/Notice.jsx';
import { useLoad } from '../../hooks/useLoad.js';
import { useServices } from '../../hooks/useServices.js';
import Photo from './Photo.jsx';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'images-outline' };

/** `status` is idle, busy, refused or failed. */
export default function PhotoField({ path, status, onAttach, onRemove }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { value: uri } = useLoad(useCallback(async () => path && files.uri(path), [files, path]));

  return (
    <Field label={t('forum.photo.label')} icon="image-outline">
      {(status === 'refused' || status === 'failed') && (
        <Notice tone="warning" message={t(`forum.photo.${status}`)} />
      )}
      {Boolean(uri) && <Photo uri={uri} />}
      {path ? (
        <Button
          variant="quiet"
          icon="trash-outline"
          label={t('forum.photo.remove')}
          onPress={onRemove}
        />
      ) : (
        Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`forum.photo.${source}`)}
            isDisabled={status === 'busy'}
            onPress={() => onAttach(source)}
          />
        ))
      )}
    </Field>
  );
}
