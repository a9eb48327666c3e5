import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import { useFarmHistory, useFarmRecord } from '../../hooks/useFarm.js';
import { useToday } from '../../hooks/useToday.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import CycleCard from './CycleCard.jsx';
import RecordActions from './RecordActions.jsx';
import RecordList from './RecordList.jsx';

export default function PlotScreen({ navigation, route }) {
  const { id } = route.params;
  const today = useToday();
  const plot = useFarmRecord('plots', id);
  const cycles = useFarmHistory('cycles', 'plotId', id, 'sowingDate');

  const renderCycle = (cycle) => (
    <CycleCard
      cycle={cycle}
      today={today}
      onPress={() => navigation.navigate('Cycle', { id: cycle.id })}
    />
  );

  return (
    <RecordList table="cycles" parentId={id} records={cycles} renderRecord={renderCycle}>
      <Card icon="map" title={plot.name}>
        <InfoRow icon="resize">{formatQuantity(plot.areaHa, 'ha')}</InfoRow>
        {plot.notes && <InfoRow icon="document-text">{plot.notes}</InfoRow>}
        <RecordActions table="plots" id={id} />
      </Card>
    </RecordList>
  );
}
