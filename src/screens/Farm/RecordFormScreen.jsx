import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button.jsx';
import DiscardDialog from '../../components/DiscardDialog.jsx';
import FailureDialog from '../../components/FailureDialog.jsx';
import Screen from '../../components/Screen.jsx';
import { space } from '../../constants/layout.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import DeleteButton from './DeleteButton.jsx';
import RecordField from './RecordField.jsx';
import { explain } from './words.js';

// The others are deleted from their own screen.
const DELETED_HERE = ['activities', 'sheepEvents', 'transactions'];

export default function RecordFormScreen({ route }) {
  const { table, id } = route.params;
  const { t } = useTranslation();
  const page = useRef();
  const frames = useRef({});

  const form = useRecordForm(route.params, (name) =>
    frames.current[name].measureLayout(page.current.getInnerViewRef(), (x, y) =>
      page.current?.scrollTo({ y: y - space.lg }),
    ),
  );

  const footer = <Button icon="checkmark" label={t('common.save')} onPress={form.submit} />;

  return (
    <Screen ref={page} footer={footer}>
      {form.fields.map((field) => (
        <View
          key={field.name}
          testID={`field-${field.name}`}
          ref={(frame) => {
            frames.current[field.name] = frame;
          }}
        >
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
