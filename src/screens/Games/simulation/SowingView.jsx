import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import ChoiceChips from '../../../components/ChoiceChips.jsx';
import Field from '../../../components/Field.jsx';
import InfoRow from '../../../components/InfoRow.jsx';
import Row from '../../../components/Row.jsx';
import Screen from '../../../components/Screen.jsx';
import { colors } from '../../../constants/colors.js';
import { space } from '../../../constants/layout.js';
import {
  announcedPrice,
  cashOf,
  expectedKg,
  listAreas,
  planCost,
  readOutlook,
  sowing,
} from '../../../domain/games/simulationPlan.js';
import { formatFrancs } from '../../../utils/formatNumbers.js';
import CropIcon from '../CropIcon.jsx';
import { formatArea, signedFrancs } from '../figures.js';
import LedgerRow from '../LedgerRow.jsx';
import MoveButton from '../MoveButton.jsx';
import OptionCard from '../OptionCard.jsx';

export default function SowingView({ scenario, state, play, banner, crop, onChangeCrop }) {
  const { t } = useTranslation();
  const [plan, setPlan] = useState({ crop, areaHa: scenario.areasHa[0], inputs: null });
  const change = (fields) => setPlan({ ...plan, ...fields });
  const cash = cashOf(state);
  const left = plan.inputs ? cash - planCost(scenario, state, plan) : cash;
  const price = announcedPrice(crop, readOutlook(scenario, state).news);

  function renderInputs(inputs) {
    const cost = planCost(scenario, state, { ...plan, inputs });
    const amount = formatFrancs(expectedKg({ ...plan, inputs }) * price);
    return (
      <OptionCard
        key={inputs.id}
        testID={`inputs-${inputs.id}`}
        title={inputs.name}
        value={signedFrancs(-cost)}
        isChosen={inputs === plan.inputs}
        onPress={() => change({ inputs })}
      >
        <AppText variant="caption">{inputs.detail}</AppText>
        <AppText variant="tag" color={colors.successDark}>
          {t('games.simulation.expected', { amount })}
        </AppText>
        {cost > cash && (
          <InfoRow icon="lock-closed" variant="tag" color={colors.errorDark}>
            {t('games.simulation.tooDear')}
          </InfoRow>
        )}
      </OptionCard>
    );
  }

  const footer = (
    <>
      {plan.inputs ? (
        <LedgerRow
          testID="left"
          aria-live="polite"
          icon={left < 0 ? 'alert-circle' : 'wallet'}
          color={left < 0 ? colors.errorDark : colors.text}
          label={t(left < 0 ? 'games.simulation.lacking' : 'games.simulation.left')}
          value={formatFrancs(Math.abs(left))}
        />
      ) : (
        <InfoRow icon="arrow-up">{t('games.simulation.chooseInputs')}</InfoRow>
      )}
      <MoveButton
        testID="sow"
        isLarge
        icon="leaf"
        label={t('games.simulation.sow')}
        isDisabled={!plan.inputs || left < 0}
        onPress={() => play(sowing(plan))}
      />
    </>
  );

  return (
    <Screen banner={banner} footer={footer}>
      <Row shouldWrap isSpread>
        <Row>
          <CropIcon name={crop.icon} />
          <AppText role="heading" variant="title">
            {crop.name}
          </AppText>
        </Row>
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('games.simulation.changeCrop')}
          onPress={onChangeCrop}
        />
      </Row>
      <Field icon="resize" label={t('games.simulation.area')}>
        <ChoiceChips
          label={t('games.simulation.area')}
          options={listAreas(scenario, crop).map((value) => ({ value, label: formatArea(value) }))}
          value={plan.areaHa}
          onChange={(areaHa) => change({ areaHa })}
        />
      </Field>
      <Field icon="flower" label={t('games.simulation.inputs')}>
        <View role="radiogroup" aria-label={t('games.simulation.inputs')} style={styles.options}>
          {scenario.inputLevels.map(renderInputs)}
        </View>
      </Field>
      <InfoRow icon="home">
        {t('games.simulation.livingNote', { amount: formatFrancs(scenario.livingCost) })}
      </InfoRow>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
