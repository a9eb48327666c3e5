import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import PackDownload from '../../components/PackDownload.jsx';
import { usePackDownload } from '../../hooks/usePacks.js';
import ItemLanguage from './ItemLanguage.jsx';

const ROUTES = { pdf: 'Document', video: 'Video' };
const ICONS = {
  pdf: { card: 'document-text', length: 'documents-outline', open: 'book' },
  video: { card: 'videocam', length: 'time-outline', open: 'play' },
};

function describeLength(t, { type, pageCount, duration }) {
  if (pageCount) return t('library.pages', { count: pageCount });
  if (duration) return t('library.minutes', { count: Math.max(1, Math.round(duration / 60)) });
  return t(`library.type.${type}`);
}

export default memo(function ItemCard({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = usePackDownload(id);
  const { pack } = download;
  if (!pack) return null;
  const icons = ICONS[pack.type];
  const openLabel = t(`library.open.${pack.type}`);
  return (
    <Card testID={`pack-${id}`} icon={icons.card} title={pack.title}>
      <ItemLanguage pack={pack} />
      <InfoRow icon={icons.length}>{describeLength(t, pack)}</InfoRow>
      {pack.isInstalled && (
        <Button
          isLarge
          icon={icons.open}
          label={openLabel}
          aria-label={`${openLabel} : ${pack.title}`}
          onPress={() => navigation.navigate(ROUTES[pack.type], { packId: id })}
        />
      )}
      <PackDownload {...download} />
    </Card>
  );
});
