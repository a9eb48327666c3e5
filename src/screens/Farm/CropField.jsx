import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import Field from '../../components/Field.jsx';
import TextField from '../../components/TextField.jsx';
import { CROPS } from '../../domain/farm/vocabulary.js';
import { word } from './words.js';

export default function CropField({ name, label, value, maxLength, error, onChange }) {
  const { t } = useTranslation();
  const [isTyped, setIsTyped] = useState(value !== '' && !CROPS.includes(value));

  function choose(crop) {
    if (crop === 'other' && isTyped) return;
    setIsTyped(crop === 'other');
    onChange(name, crop === 'other' ? '' : crop);
  }

  return (
    <Field label={label} icon="leaf" error={error}>
      <ChoiceChips
        label={label}
        options={[...CROPS, 'other'].map((crop) => word(t, crop))}
        value={isTyped ? 'other' : value}
        onChange={choose}
      />
      {isTyped && (
        <TextField
          label={t('farm.fields.otherCrop')}
          maxLength={maxLength}
          value={value}
          onChangeText={(text) => onChange(name, text)}
        />
      )}
    </Field>
  );
}
