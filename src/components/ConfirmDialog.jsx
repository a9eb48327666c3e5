import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import Notice from './Notice.jsx';

/**
 * Asks before something that cannot be undone. It closes once `onConfirm` is done, and says that
 * nothing was saved if that rejects. `confirm` overrides the props of the Delete button.
 */
export default function ConfirmDialog({ confirm, onConfirm, onClose, children, ...props }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  function close() {
    setHasFailed(false);
    onClose();
  }

  async function proceed() {
    try {
      await onConfirm();
      close();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <Dialog onClose={close} {...props}>
      {children}
      {hasFailed && <Notice tone="error" message={t('common.saveFailed')} />}
      <Button
        variant="danger"
        icon="trash"
        label={t('common.delete')}
        onPress={proceed}
        {...confirm}
      />
      <Button variant="secondary" icon="close" label={t('common.cancel')} onPress={close} />
    </Dialog>
  );
}
