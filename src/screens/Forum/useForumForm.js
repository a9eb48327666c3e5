import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LENGTHS } from '../../../backend/shared/forumLimits.js';
import { formatNumber } from '../../utils/formatNumbers.js';
import { mapValues } from '../../utils/lists.js';

/** A form on one of the server's schemas. `save` gets tidied values; its rejection is `failure`. */
export function useForumForm(schema, initialValues, save) {
  const { t } = useTranslation();
  const submission = useRef(null);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      await save(schema.cast(values), helpers).catch(helpers.setStatus);
    },
  });

  function errorOf(name) {
    const lengths = mapValues(LENGTHS[name] ?? {}, (length) => formatNumber(length));
    return formik.submitCount > 0 && formik.errors[name] && t(`forum.invalid.${name}`, lengths);
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    failure: formik.status,
    set: formik.setFieldValue,
    errorOf,
    isInvalid: (name) => !schema.fields[name].isValidSync(formik.values[name]),
    textProps: (name) => ({
      value: formik.values[name],
      error: errorOf(name),
      onChangeText: (text) => formik.setFieldValue(name, text),
    }),
    /** A second tap joins the submission under way. */
    submit() {
      submission.current ??= formik.submitForm().finally(() => (submission.current = null));
      return submission.current;
    },
  };
}
