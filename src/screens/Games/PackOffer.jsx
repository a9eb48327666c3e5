import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import PackDownload from '../../components/PackDownload.jsx';
import PackListState from '../../components/PackListState.jsx';
import Screen from '../../components/Screen.jsx';
import { usePackList } from '../../hooks/usePacks.js';
import FrenchLabel from './FrenchLabel.jsx';

export default function PackOffer({ download }) {
  const { t } = useTranslation();
  const list = usePackList();
  const { pack } = download;
  return (
    <Screen>
      {pack ? (
        <>
          <EmptyState
            icon="game-controller"
            title={t('games.offerTitle')}
            message={t('games.offerMessage')}
          />
          <Card testID={`pack-${pack.id}`} icon="game-controller" title={t('home.games')}>
            <FrenchLabel />
            <PackDownload {...download} />
          </Card>
        </>
      ) : (
        <PackListState isEmpty {...list} />
      )}
    </Screen>
  );
}
