import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from './Card.jsx';
import EmptyState from './EmptyState.jsx';
import Notice from './Notice.jsx';
import PackDownload from './PackDownload.jsx';

/** Offers to fetch again what no longer opens, then shows that download. See usePackRepair. */
export default function PackRepair({ title, isInline, download, onRepair }) {
  const { t } = useTranslation();
  const [shortfall, setShortfall] = useState(null);
  if (download.pack) {
    return (
      <Card icon="construct" title={download.pack.title}>
        <PackDownload {...download} />
      </Card>
    );
  }
  const offer = {
    title,
    message: t(shortfall ? 'packs.failure.space' : 'packs.repairMessage'),
    action: {
      isLarge: true,
      icon: 'construct',
      label: t('packs.repair'),
      onPress: () => onRepair().then(setShortfall),
    },
  };
  return isInline ? (
    <Notice tone="error" {...offer} />
  ) : (
    <EmptyState icon="construct-outline" {...offer} />
  );
}
