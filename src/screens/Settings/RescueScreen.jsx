import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Loading from '../../components/Loading.jsx';
import Screen from '../../components/Screen.jsx';
import { useBackup } from '../../hooks/useBackup.js';
import { useLoad } from '../../hooks/useLoad.js';
import { formatInstant } from '../../utils/dates.js';
import Finished from './Finished.jsx';
import RestoreDialog from './RestoreDialog.jsx';

/** Offers the automatic copy when the database has vanished or is damaged. */
export default function RescueScreen({ navigation }) {
  const { t } = useTranslation();
  const { readRescue, discardRescue } = useBackup();
  const { value: copy, isLoading, retry } = useLoad(readRescue);
  const [question, setQuestion] = useState(null);
  const [isRestored, setIsRestored] = useState(false);
  const close = () => setQuestion(null);

  if (isLoading) return <Loading />;
  if (isRestored)
    return <Finished title={t('backup.restored')} message={t('backup.restoredMessage')} />;
  const offer = copy?.slices
    ? {
        message: t('rescue.message', { instant: formatInstant(copy.exportedAt) }),
        action: {
          icon: 'medkit',
          label: t('rescue.restore'),
          onPress: () => setQuestion('restore'),
        },
      }
    : {
        message: t('rescue.unreadable'),
        action: { icon: 'refresh', label: t('common.retry'), onPress: retry },
      };

  return (
    <Screen>
      <EmptyState icon="save" title={t('rescue.heading')} {...offer} />
      {copy && (
        <Button
          variant="quiet"
          icon="trash-outline"
          label={t('rescue.discard')}
          onPress={() => setQuestion('discard')}
        />
      )}
      {question === 'restore' && (
        <RestoreDialog backup={copy} onRestored={() => setIsRestored(true)} onClose={close} />
      )}
      <ConfirmDialog
        isOpen={question === 'discard'}
        title={t('rescue.discardTitle')}
        message={t('rescue.discardMessage')}
        onConfirm={() => discardRescue(copy.path).then(() => navigation.goBack())}
        onClose={close}
      />
    </Screen>
  );
}
