import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import Notice from '../../components/Notice.jsx';
import { BACKUP_SLICES } from '../../domain/backup/contents.js';
import { useBackup } from '../../hooks/useBackup.js';
import { useHasDamage } from '../../hooks/useHasDamage.js';

export default function ExportButtons() {
  const { t } = useTranslation();
  const { exportBackup, shareBackup } = useBackup();
  const isDamaged = useHasDamage(BACKUP_SLICES);
  const [notice, setNotice] = useState(null);

  // Sharing gives no name: the phone does not tell whether the file was sent.
  const run = (send) => async () => {
    setNotice(null);
    try {
      const name = (await send())?.replace(/\.json$/, '');
      if (name) setNotice({ tone: 'success', title: t('backup.saved'), message: name });
    } catch {
      setNotice({ tone: 'error', message: t('backup.failed') });
    }
  };

  if (isDamaged) return <Notice tone="error" message={t('backup.damaged')} />;
  return (
    <>
      <Button icon="folder" label={t('backup.save')} onPress={run(exportBackup)} />
      <Button
        variant="secondary"
        icon="share-social"
        label={t('backup.share')}
        onPress={run(shareBackup)}
      />
      {notice && <Notice {...notice} />}
    </>
  );
}
