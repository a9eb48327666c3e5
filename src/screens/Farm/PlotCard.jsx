import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { cycleOn } from '../../domain/farm/crops.js';
import { formatQuantity } from '../../utils/formatNumbers.js';
import { cropWord, word } from './words.js';

const CYCLES_SHOWN = 4;

/** A plot as listPlots gives it, with its cycles. */
export default memo(function PlotCard({ plot, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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

  return (
    <Card icon="map" title={plot.name} onPress={() => navigation.navigate('Plot', { id: plot.id })}>
      <InfoRow icon="resize">{formatQuantity(plot.areaHa, 'ha')}</InfoRow>
      {plot.cycles.slice(0, CYCLES_SHOWN).map(renderCycle)}
    </Card>
  );
});
