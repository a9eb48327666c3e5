import { Picker } from '@react-native-picker/picker';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '../../components/Field.jsx';
import { colors } from '../../constants/colors.js';
import { inputSurface, space, target } from '../../constants/layout.js';
import { typeScale } from '../../constants/typography.js';
import { listFlock, listPossibleMothers } from '../../domain/farm/flock.js';
import { useFarmSnapshot } from '../../hooks/useFarm.js';
import { word } from './words.js';

export default function MotherField({ name, label, value, recordId, error, onChange }) {
  const { t } = useTranslation();
  const ewes = useFarmSnapshot((farm) => listFlock(listPossibleMothers(farm.sheep, recordId)));
  const items = useMemo(
    () =>
      ewes.map(({ id, tag, status }) => (
        <Picker.Item
          key={id}
          value={id}
          label={status === 'active' ? tag : `${tag} (${word(t, status).label})`}
        />
      )),
    [ewes, t],
  );

  return (
    <Field label={label} icon="heart" error={error}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          dropdownIconColor={colors.muted}
          selectedValue={value}
          style={styles.picker}
          itemStyle={styles.item}
          onValueChange={(id) => onChange(name, id)}
        >
          <Picker.Item value="" label={t('farm.form.noMother')} />
          {items}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { ...inputSurface, paddingVertical: 0, paddingHorizontal: space.sm },
  picker: {
    ...typeScale.body,
    minHeight: target.large,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  item: { color: colors.text },
});
