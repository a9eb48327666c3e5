import { nanoid } from '@reduxjs/toolkit';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button.jsx';
import ConfirmDialog from '../../../components/ConfirmDialog.jsx';
import DiscardDialog from '../../../components/DiscardDialog.jsx';
import Field from '../../../components/Field.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Notice from '../../../components/Notice.jsx';
import Row from '../../../components/Row.jsx';
import Screen from '../../../components/Screen.jsx';
import TextField from '../../../components/TextField.jsx';
import { colors } from '../../../constants/colors.js';
import { listFreeSymbols, MAX_NAME_LENGTH } from '../../../domain/learn/learners.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import {
  learnerRemoved,
  learnerSaved,
  selectLearners,
} from '../../../store/learners/learnersSlice.js';
import { saveChange } from '../../../store/persistence/persistenceThunks.js';

/** The name is optional, so that someone who cannot write can still have their own progress. */
export default function LearnerFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { learnerId } = route.params;
  const learners = useSelector(selectLearners);
  const symbols = listFreeSymbols(learners, learnerId);
  const [initialValues] = useState(
    () =>
      learners.find(({ id }) => id === learnerId) ?? { id: nanoid(), name: '', symbol: symbols[0] },
  );
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useFormik({
    initialValues,
    onSubmit: (values) =>
      dispatch(saveChange(learnerSaved({ ...values, name: values.name.trim().normalize('NFC') }))),
  });
  const guard = useLeaveGuard(form.dirty);

  function leave() {
    guard.allowLeaving();
    navigation.goBack();
  }

  const save = () => form.submitForm().then(leave, () => form.setStatus('failed'));

  return (
    <Screen footer={<Button isLarge icon="checkmark" label={t('common.save')} onPress={save} />}>
      {form.status === 'failed' && <Notice tone="error" message={t('common.saveFailed')} />}
      <Field icon="image-outline" label={t('learners.symbol')}>
        <Row shouldWrap role="radiogroup" aria-label={t('learners.symbol')}>
          {symbols.map((symbol) => {
            const isChosen = symbol === form.values.symbol;
            return (
              <IconButton
                key={symbol}
                role="radio"
                aria-checked={isChosen}
                icon={symbol}
                label={t(`learners.symbols.${symbol}`)}
                size={64}
                ground={isChosen ? colors.forestLight : colors.neutralPale}
                color={isChosen ? colors.lime : colors.forestLight}
                onPress={() => form.setFieldValue('symbol', symbol)}
              />
            );
          })}
        </Row>
      </Field>
      <TextField
        icon="person-outline"
        label={t('learners.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={form.values.name}
        onChangeText={form.handleChange('name')}
      />
      {Boolean(learnerId) && learners.length > 1 && (
        <Button
          isLarge
          variant="quiet"
          icon="trash"
          label={t('learners.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isRemoving}
        title={t('learners.removeTitle')}
        message={t('learners.removeMessage')}
        onConfirm={() => dispatch(saveChange(learnerRemoved(learnerId))).then(leave)}
        onClose={() => setIsRemoving(false)}
      />
      <DiscardDialog {...guard.dialog} />
    </Screen>
  );
}
