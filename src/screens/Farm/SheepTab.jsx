import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import SearchBox from '../../components/SearchBox.jsx';
import { colors } from '../../constants/colors.js';
import { listFlock } from '../../domain/farm/flock.js';
import { tagKey } from '../../domain/farm/text.js';
import { useFarmTable } from '../../hooks/useFarm.js';
import RecordList from './RecordList.jsx';
import SheepCard from './SheepCard.jsx';

const SEARCH_FROM = 10;

export default function SheepTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const table = useFarmTable('sheep');
  const flock = useMemo(() => listFlock(Object.values(table)), [table]);
  const [query, setQuery] = useState('');
  const count = flock.filter(({ status }) => status === 'active').length;

  return (
    <RecordList
      table="sheep"
      isEmpty={flock.length === 0}
      records={query ? flock.filter(({ tag }) => tagKey(tag).includes(tagKey(query))) : flock}
      renderRecord={(sheep) => (
        <SheepCard sheep={sheep} onPress={() => navigation.navigate('Sheep', { id: sheep.id })} />
      )}
      onAdd={() => setQuery('')}
    >
      {flock.length > 0 && (
        <InfoRow icon="home" variant="label" color={colors.text}>
          {t('farm.sheep.present', { count })}
        </InfoRow>
      )}
      {(flock.length >= SEARCH_FROM || query !== '') && (
        <SearchBox label={t('farm.sheep.search')} value={query} onChangeText={setQuery} />
      )}
    </RecordList>
  );
}
