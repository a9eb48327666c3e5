import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import { listWeighings } from '../../domain/farm/flock.js';
import { useFarmHistory, useFarmRecord, useFarmTable } from '../../hooks/useFarm.js';
import EventCard from './EventCard.jsx';
import RecordActions from './RecordActions.jsx';
import RecordList from './RecordList.jsx';
import SheepCard from './SheepCard.jsx';
import WeightChart from './WeightChart.jsx';

export default function SheepScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const sheep = useFarmRecord('sheep', id);
  const mother = useFarmTable('sheep')[sheep.motherId];
  const events = useFarmHistory('sheepEvents', 'sheepId', id);
  const weighings = listWeighings(events);

  const renderEvent = (event) => <EventCard event={event} />;

  return (
    <RecordList table="sheepEvents" parentId={id} records={events} renderRecord={renderEvent}>
      <SheepCard sheep={sheep}>
        {mother && <InfoRow icon="heart">{t('farm.sheep.mother', { tag: mother.tag })}</InfoRow>}
        {sheep.notes && <InfoRow icon="document-text">{sheep.notes}</InfoRow>}
        <RecordActions table="sheep" id={id} />
      </SheepCard>
      {weighings.length >= 2 && <WeightChart weighings={weighings} />}
    </RecordList>
  );
}
