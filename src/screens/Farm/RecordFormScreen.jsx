import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button.jsx';
import DiscardDialog from '../../components/DiscardDialog.jsx';
import FailureDialog from '../../components/FailureDialog.jsx';
import Screen from '../../components/Screen.jsx';
import { useFieldScroll } from '../../hooks/useFieldScroll.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import DeleteButton from './DeleteButton.jsx';
import RecordField from './RecordField.jsx';
import { explain } from './words.js';

// The others are deleted from their own screen.
const DELETED_HERE = ['activities', 'sheepEvents', 'transactions'];

export default function RecordFormScreen({ route }) {
  const { table, id } = route.params;
  const { t } = useTranslation();
  const { pageRef, frameRef, showField } = useFieldScroll();
  const form = useRecordForm(route.params, showField);

  const footer = <Button icon="checkmark" label={t('common.save')} onPress={form.submit} />;

  return (
    <Screen ref={pageRef} footer={footer}>
      {form.fields.map((field) => (
        <View key={field.name} testID={`field-${field.name}`} ref={frameRef(field.name)}>
          <RecordField
            table={table}
            field={field}
            values={form.values}
            problem={form.problems[field.name]}
            onChange={form.change}
          />
        </View>
      ))}
      {!form.isNew && DELETED_HERE.includes(table) && (
        <DeleteButton table={table} id={id} onDeleted={form.leave} />
      )}
      {form.failure && (
        <FailureDialog
          title={t('farm.form.notSaved')}
          cause={explain(t, form.failure.problem) ?? t('common.saveFailed')}
          onClose={form.forgetFailure}
        />
      )}
      <DiscardDialog {...form.discardDialog} />
    </Screen>
  );
}
