import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useMemo } from 'react';
import { describeFields, openForm, readForm } from '../domain/farm/forms.js';
import { useFarmActions, useFarmSnapshot } from './useFarm.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useServices } from './useServices.js';
import { useToday } from './useToday.js';

/** A farm record's form. Its screen closes only once the record is stored. */
export function useRecordForm({ table, id, parentId }, onInvalid) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { save } = useFarmActions();
  const today = useToday();
  const opened = useFarmSnapshot((farm) =>
    openForm({ farm, table, id, parentId, today, createdAt: clock.now().getTime() }),
  );
  const form = useMemo(() => ({ ...opened, today }), [opened, today]);

  const formik = useFormik({
    initialValues: form.values,
    validate: (values) => readForm(form, values).problems,
    onSubmit: (values) => save(readForm(form, values).request),
  });
  const { values, setValues } = formik;
  const guard = useLeaveGuard(formik.dirty);
  const fields = useMemo(() => describeFields(form, values), [form, values]);

  function leave() {
    guard.allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function submit() {
    const { problems } = readForm(form, values);
    const invalid = fields.find(({ name }) => problems[name]);
    try {
      await formik.submitForm();
      if (invalid) onInvalid(invalid.name);
      else leave();
    } catch (error) {
      formik.setStatus({ problem: error.problem });
    }
  }

  const change = useCallback(
    (name, value) =>
      setValues((current) => ({
        ...current,
        // Income and expenses have different categories.
        ...(name === 'kind' && value !== current.kind && { category: 'other' }),
        [name]: value,
      })),
    [setValues],
  );

  return {
    isNew: form.isNew,
    fields,
    values,
    problems: formik.submitCount > 0 ? formik.errors : {},
    failure: formik.status,
    forgetFailure: () => formik.setStatus(undefined),
    discardDialog: guard.dialog,
    change,
    submit,
    leave,
  };
}
