import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import FailureDialog from '../../components/FailureDialog.jsx';
import Screen from '../../components/Screen.jsx';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backupFile.js';
import { useBackup } from '../../hooks/useBackup.js';
import { formatMegabytes } from '../../utils/formatNumbers.js';
import ExportButtons from './ExportButtons.jsx';
import Finished from './Finished.jsx';
import RestoreDialog from './RestoreDialog.jsx';

export default function BackupScreen() {
  const { t } = useTranslation();
  const { pickBackup } = useBackup();
  const [picked, setPicked] = useState(null);
  const [isRestored, setIsRestored] = useState(false);
  const close = () => setPicked(null);

  if (isRestored)
    return <Finished title={t('backup.restored')} message={t('backup.restoredMessage')} />;
  return (
    <Screen>
      <Card icon="save" title={t('backup.exportTitle')}>
        <AppText>{t('backup.exportMessage')}</AppText>
        <ExportButtons />
      </Card>
      <Card icon="folder-open" title={t('backup.restoreTitle')}>
        <AppText>{t('backup.restoreMessage')}</AppText>
        <Button
          variant="secondary"
          icon="document"
          label={t('backup.pick')}
          onPress={() => pickBackup().then(setPicked)}
        />
      </Card>
      {picked?.slices && (
        <RestoreDialog backup={picked} onRestored={() => setIsRestored(true)} onClose={close} />
      )}
      {picked?.problem && (
        <FailureDialog
          title={t('backup.refused')}
          message={t('backup.unchanged')}
          cause={t(`backup.problems.${picked.problem}`, {
            limit: formatMegabytes(MAX_BACKUP_BYTES),
          })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
