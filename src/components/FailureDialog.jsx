import { useTranslation } from 'react-i18next';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import Notice from './Notice.jsx';

/** Says why something was not done. Open while mounted. */
export default function FailureDialog({ cause, ...props }) {
  const { t } = useTranslation();
  return (
    <Dialog isOpen {...props}>
      <Notice tone="error" message={cause} />
      <Button variant="secondary" icon="close" label={t('common.close')} onPress={props.onClose} />
    </Dialog>
  );
}
