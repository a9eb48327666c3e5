import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.jsx';
import { listWeighings } from '../../domain/farm/flock.js';
import { EVENT_BOOKINGS } from '../../domain/farm/vocabulary.js';
import { useFarmHistory, useFarmRecord, useFarmTable } from '../../hooks/useFarm.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import EntryCard from './EntryCard.jsx';
import { showForm } from './formRoutes.js';
import RecordActions from './RecordActions.jsx';
import RecordList from './RecordList.jsx';
import SheepCard from './SheepCard.jsx';
import WeightChart from './WeightChart.jsx';
import { eventWord } from './words.js';

export default function SheepScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const sheep = useFarmRecord('sheep', id);
  const mother = useFarmTable('sheep')[sheep.motherId];
  const events = useFarmHistory('sheepEvents', 'sheepId', id);
  const weighings = listWeighings(events);

  const renderEvent = (event) => (
    <EntryCard
      entry={event}
      name={eventWord(t, event.type)}
      measure={event.weightKg && formatQuantity(event.weightKg, 'kg')}
      kind={EVENT_BOOKINGS[event.type]?.kind}
      amount={event.transactionId && event.amountFcfa}
      onPress={() => showForm(navigation, { table: 'sheepEvents', id: event.id })}
    >
      {event.notes && <InfoRow icon="document-text">{event.notes}</InfoRow>}
    </EntryCard>
  );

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
