import { useMemo } from 'react';
import { listPlots } from '../../domain/farm/crops.js';
import { useFarmTable } from '../../hooks/useFarm.js';
import { useToday } from '../../hooks/useToday.js';
import PlotCard from './PlotCard.jsx';
import RecordList from './RecordList.jsx';

export default function CropsTab() {
  const today = useToday();
  const plots = useFarmTable('plots');
  const cycles = useFarmTable('cycles');
  const records = useMemo(() => listPlots(plots, cycles), [plots, cycles]);
  const renderPlot = (plot) => <PlotCard plot={plot} today={today} />;
  return <RecordList table="plots" records={records} renderRecord={renderPlot} />;
}
