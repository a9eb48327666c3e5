import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DOUBLE_TAP_MS } from '../constants/timing.js';
import { formatMegabytes } from '../utils/formatNumbers.js';
import Button from './Button.jsx';
import ConfirmDialog from './ConfirmDialog.jsx';
import InfoRow from './InfoRow.jsx';
import Notice from './Notice.jsx';
import Pill from './Pill.jsx';
import ProgressBar from './ProgressBar.jsx';
import Row from './Row.jsx';

function describeTrouble(t, { pack, isOnline, refusal }) {
  const offline = { tone: 'warning', icon: 'cloud-offline', title: t('common.connectionNeeded') };
  if (refusal?.neededBytes) {
    const sizes = {
      needed: formatMegabytes(refusal.neededBytes),
      lacking: formatMegabytes(refusal.lackingBytes),
    };
    return { tone: 'error', title: t('packs.noSpaceTitle'), message: t('packs.noSpace', sizes) };
  }
  if (pack.isTooNew) return { tone: 'warning', message: t('packs.tooNew') };
  if (pack.status === 'failed')
    return { tone: 'error', message: t(`packs.failure.${pack.failure}`) };
  if (pack.status === 'update_available') return { message: t('packs.updateAvailable') };
  if (pack.status !== 'downloading' || pack.transferState === 'paused') return null;
  if (!isOnline) return { ...offline, message: t('packs.waiting') };
  return pack.transferState === 'interrupted'
    ? { ...offline, message: t('packs.interrupted') }
    : null;
}

const START_BUTTONS = {
  not_downloaded: { icon: 'arrow-down-circle', labelKey: 'packs.download' },
  update_available: { icon: 'arrow-down-circle', labelKey: 'packs.update' },
  downloading: { icon: 'play', labelKey: 'packs.resume' },
  failed: { icon: 'refresh', labelKey: 'common.retry' },
};

/** A pack's size, progress, trouble and buttons, for the inside of a Card. See usePackDownload. */
export default function PackDownload({
  pack,
  receivedBytes,
  isOnline,
  onDownload,
  onPause,
  onCancel,
  onDelete,
}) {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isSettling, setIsSettling] = useState(false);
  const trouble = describeTrouble(t, { pack, isOnline, refusal });
  const total = formatMegabytes(pack.sizeBytes);
  const isQueued = pack.transferState === 'queued';
  const start = !isQueued && !pack.isTooNew && START_BUTTONS[pack.status];

  const describeRemoval = () =>
    pack.transferState
      ? {
          title: t('packs.cancelTitle'),
          message: t('packs.deleteItemMessage'),
          onConfirm: onCancel,
        }
      : {
          title: t('packs.deleteTitle', { title: pack.title }),
          message: t(pack.kind === 'media' ? 'packs.deleteItemMessage' : 'packs.deleteMessage'),
          onConfirm: onDelete,
        };

  // Each button gives its place to another, which a double tap would press.
  function settle(act) {
    setIsSettling(true);
    setTimeout(() => setIsSettling(false), DOUBLE_TAP_MS);
    return act();
  }

  const renderButton = ({ labelKey, onPress, ...props }) => (
    <Button
      label={t(labelKey)}
      aria-label={`${t(labelKey)} : ${pack.title}`}
      style={styles.button}
      isDisabled={isSettling}
      onPress={() => settle(onPress)}
      {...props}
    />
  );

  return (
    <>
      <Row shouldWrap isSpread>
        <InfoRow icon="phone-portrait-outline">
          {pack.transferState
            ? t('packs.progress', { received: formatMegabytes(receivedBytes), total })
            : total}
        </InfoRow>
        {pack.isInstalled && <Pill tone="success" label={t('packs.ready')} />}
      </Row>
      {pack.transferState && (
        <ProgressBar percent={(100 * receivedBytes) / pack.sizeBytes} label={pack.title} />
      )}
      {trouble && <Notice {...trouble} />}
      <Row shouldWrap>
        {start && renderButton({ ...start, onPress: () => onDownload().then(setRefusal) })}
        {isQueued &&
          renderButton({
            variant: 'secondary',
            icon: 'pause',
            labelKey: 'packs.pause',
            onPress: onPause,
          })}
        {pack.transferState &&
          !isQueued &&
          renderButton({
            variant: 'secondary',
            icon: 'close',
            labelKey: 'common.cancel',
            onPress: () => setIsDeleting(true),
          })}
        {pack.isInstalled &&
          !pack.transferState &&
          renderButton({
            variant: 'secondary',
            icon: 'trash-outline',
            labelKey: 'common.delete',
            onPress: () => setIsDeleting(true),
          })}
      </Row>
      {isDeleting && (
        <ConfirmDialog isOpen {...describeRemoval()} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
