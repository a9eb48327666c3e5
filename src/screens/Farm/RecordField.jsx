import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import Field from '../../components/Field.jsx';
import TextField from '../../components/TextField.jsx';
import { EVENT_TYPES } from '../../domain/farm/vocabulary.js';
import CropField from './CropField.jsx';
import DayField from './DayField.jsx';
import MotherField from './MotherField.jsx';
import { eventWord, explain, planningWord, word } from './words.js';

const DECIMAL = { inputMode: 'decimal' };
const FRANCS = { icon: 'cash', inputMode: 'numeric' };
const TAG = { icon: 'pricetag', autoCapitalize: 'characters', autoCorrect: false };

const TEXT_INPUTS = {
  name: { icon: 'map' },
  areaHa: { icon: 'resize', ...DECIMAL },
  quantity: { icon: 'scale', ...DECIMAL },
  weightKg: { icon: 'scale', ...DECIMAL },
  unit: { icon: 'cube', autoCapitalize: 'none' },
  costFcfa: FRANCS,
  amountFcfa: FRANCS,
  tag: TAG,
  newTag: TAG,
  label: { icon: 'document-text' },
  notes: { icon: 'document-text', multiline: true },
};

const OTHER_INPUTS = {
  crop: CropField,
  motherId: MotherField,
  date: DayField,
  birthDate: DayField,
  sowingDate: DayField,
  expectedHarvestDate: DayField,
};

/** The name under which a field's label and hint are kept, where other answers change its meaning. */
function findTextName(table, { name, options }, { type }) {
  if (table === 'activities' && name === 'type') return 'activityType';
  if (table === 'sheepEvents' && name === 'type')
    return options.length < EVENT_TYPES.length ? 'noteType' : 'eventType';
  if (table === 'sheepEvents' && name === 'amountFcfa')
    return type === 'sale' ? 'price' : 'costFcfa';
  return name === 'quantity' && type === 'harvest' ? 'harvestKg' : name;
}

const HINTED = ['areaHa', 'costFcfa', 'price', 'unit', 'newTag', 'noteType'];

/** One field of a record's form, as describeFields gives it. */
export default memo(function RecordField({ table, field, values, problem, onChange }) {
  const { t } = useTranslation();
  const { name, isOptional, options, maxLength } = field;
  const textName = findTextName(table, field, values);
  const title = t(`farm.fields.${textName}`);
  const label = isOptional ? t('farm.form.optional', { label: title }) : title;
  const hint = HINTED.includes(textName) && t(`farm.hints.${textName}`);
  const shared = { label, hint, error: explain(t, problem) };
  const change = (value) => onChange(name, value);

  if (name in TEXT_INPUTS) {
    return (
      <TextField
        {...shared}
        {...TEXT_INPUTS[name]}
        maxLength={maxLength}
        value={values[name]}
        onChangeText={change}
      />
    );
  }
  const Input = OTHER_INPUTS[name];
  if (Input)
    return (
      <Input {...shared} {...field} value={values[name]} recordId={values.id} onChange={onChange} />
    );

  const toOption = name === 'isPlanned' ? planningWord : table === 'sheepEvents' ? eventWord : word;
  return (
    <Field icon="list" {...shared}>
      <ChoiceChips
        label={label}
        options={options.map((option) => toOption(t, option))}
        value={values[name]}
        onChange={change}
      />
    </Field>
  );
});
