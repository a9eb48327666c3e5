import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/ChoiceChips.jsx';
import Field from '../../../components/Field.jsx';
import TextField from '../../../components/TextField.jsx';
import { parseFrancs } from '../../../utils/parseNumbers.js';
import { describeNet } from '../figures.js';
import MoveButton from '../MoveButton.jsx';

/** Asks for an amount. A number pad has no minus, so `hasSign` adds the choice of profit or loss. */
export default function AmountForm({ hasSign, onAnswer }) {
  const { t } = useTranslation();
  const [sign, setSign] = useState(hasSign ? null : 1);
  const [text, setText] = useState('');
  const [isChecked, setIsChecked] = useState(false);
  const amount = parseFrancs(text).value;
  const isAmount = Number.isSafeInteger(amount) && amount >= 0;

  function check() {
    setIsChecked(true);
    if (sign && isAmount) onAnswer(sign * amount);
  }

  return (
    <>
      {hasSign && (
        <Field
          icon="help-circle"
          label={t('games.accounting.sign')}
          error={isChecked && !sign && t('games.accounting.needSign')}
        >
          <ChoiceChips
            label={t('games.accounting.sign')}
            options={[1, -1].map((value) => ({ ...describeNet(t, value), value }))}
            value={sign}
            onChange={setSign}
          />
        </Field>
      )}
      <TextField
        icon="calculator"
        label={t(hasSign ? 'games.accounting.difference' : 'games.accounting.sum')}
        error={isChecked && !isAmount && t('games.accounting.needAmount')}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={15}
        value={text}
        onChangeText={setText}
        onSubmitEditing={check}
      />
      <MoveButton
        testID="check"
        icon="checkmark"
        label={t('games.accounting.check')}
        onPress={check}
      />
    </>
  );
}
