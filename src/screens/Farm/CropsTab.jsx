import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { cycleOn, listPlots } from '../../domain/farm/crops.js';
import { useFarmTable } from '../../hooks/useFarm.js';
import { useToday } from '../../hooks/useToday.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import RecordList from './RecordList.jsx';
import { cropWord, word } from './words.js';

const CYCLES_SHOWN = 4;

export default function CropsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const plots = useFarmTable('plots');
  const cycles = useFarmTable('cycles');
  const records = useMemo(() => listPlots(plots, cycles), [plots, cycles]);

  function renderCycle(cycle) {
    const { icon, label } = cropWord(t, cycle.crop);
    return (
      <Row key={cycle.id} shouldWrap isSpread>
        <InfoRow icon={icon} color={colors.text}>
          {label}
        </InfoRow>
        <Pill {...word(t, cycleOn(cycle, today).status)} />
      </Row>
    );
  }

  const renderPlot = (plot) => (
    <Card icon="map" title={plot.name} onPress={() => navigation.navigate('Plot', { id: plot.id })}>
      <InfoRow icon="resize">{formatQuantity(plot.areaHa, 'ha')}</InfoRow>
      {plot.cycles.slice(0, CYCLES_SHOWN).map(renderCycle)}
    </Card>
  );

  return <RecordList table="plots" records={records} renderRecord={renderPlot} />;
}
