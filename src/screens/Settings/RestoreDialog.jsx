import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import Notice from '../../components/Notice.jsx';
import { countContents } from '../../domain/backup/contents.js';
import { useBackup } from '../../hooks/useBackup.js';
import { formatInstant } from '../../utils/dates.js';
import ContentsList from './ContentsList.jsx';

export default function RestoreDialog({ backup, onRestored, onClose }) {
  const { t } = useTranslation();
  const { restoreBackup } = useBackup();
  return (
    <ConfirmDialog
      isOpen
      title={t('backup.confirmTitle')}
      message={t('backup.holds', { instant: formatInstant(backup.exportedAt) })}
      confirm={{
        icon: 'swap-horizontal',
        label: t(backup.isOwn ? 'rescue.restore' : 'backup.replace'),
      }}
      onConfirm={() => restoreBackup(backup).then(onRestored)}
      onClose={onClose}
    >
      <ContentsList counts={countContents(backup.slices)} />
      <Notice
        tone="warning"
        message={t(backup.isOwn ? 'rescue.onlyDamaged' : 'backup.replaceWarning')}
      />
    </ConfirmDialog>
  );
}
