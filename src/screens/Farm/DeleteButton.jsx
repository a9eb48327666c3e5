import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import DeleteDialog from './DeleteDialog.jsx';

export default function DeleteButton({ style, ...props }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon="trash-outline"
        label={t('common.delete')}
        style={style}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteDialog onClose={() => setIsAsking(false)} {...props} />}
    </>
  );
}
