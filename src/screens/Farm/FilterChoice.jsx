import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import Dialog from '../../components/Dialog.jsx';
import SelectButton from './SelectButton.jsx';

/** `chosen` is one of the options, which are listed only once the dialog opens. */
export default function FilterChoice({ name, chosen, listOptions, onChange }) {
  const { t } = useTranslation();
  const [options, setOptions] = useState(null);
  const close = () => setOptions(null);

  function choose(value) {
    close();
    onChange(value);
  }

  return (
    <>
      <SelectButton name={name} {...chosen} onPress={() => setOptions(listOptions())} />
      <Dialog isOpen={options !== null} title={name} onClose={close}>
        <ChoiceChips label={name} options={options} value={chosen.value} onChange={choose} />
        <Button variant="secondary" icon="close" label={t('common.close')} onPress={close} />
      </Dialog>
    </>
  );
}
