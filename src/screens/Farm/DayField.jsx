import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Field from '../../components/Field.jsx';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/dates.js';
import SelectButton from './SelectButton.jsx';

/** `onChange(name, day)` must be memoised. A day left out is ''. */
export default function DayField({ name, label, value, isOptional, error, onChange }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const close = useCallback(() => setIsOpen(false), []);
  const pick = useCallback((day) => onChange(name, day), [onChange, name]);

  function toggle() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} icon="time" error={error}>
      <Row shouldWrap>
        <SelectButton
          name={label}
          icon="calendar"
          label={value ? formatDay(value) : t('farm.form.chooseDay')}
          style={Boolean(error) && styles.invalid}
          onPress={toggle}
        />
        {isOptional && value !== '' && (
          <IconButton
            icon="close"
            label={t('farm.form.clearDay')}
            ground={colors.neutralPale}
            onPress={() => pick('')}
          />
        )}
      </Row>
      {isOpen && (
        <DatePicker
          day={value || today}
          label={label}
          confirmLabel={t('farm.form.confirmDay')}
          cancelLabel={t('common.cancel')}
          onChange={pick}
          onClose={close}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ invalid: { borderColor: colors.error } });
