import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORIES, FILTERS } from '../../../backend/shared/forumLimits.js';
import Button from '../../components/Button.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import Dialog from '../../components/Dialog.jsx';
import Field from '../../components/Field.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import SearchBox from '../../components/SearchBox.jsx';
import { describeCategory, describeFilter } from './forumLabels.js';

// Each search costs data, so it waits for a pause in the typing.
const TYPING_PAUSE_MS = 900;

const CHOICES = [
  {
    name: 'category',
    icon: 'pricetag-outline',
    values: [null, ...CATEGORIES],
    describe: describeCategory,
  },
  { name: 'filter', icon: 'chatbubbles-outline', values: FILTERS, describe: describeFilter },
];

export default function TopicFilters({ filters, onFilter, onSearch, onOpenAccount }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState(null);
  const active = CHOICES.filter(({ name, values }) => filters[name] !== values[0]);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  function apply() {
    onFilter(chosen);
    setChosen(null);
  }

  return (
    <>
      <SearchBox
        label={t('forum.list.search')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSearch(text.trim())}
      />
      <Row shouldWrap>
        <Button
          variant="secondary"
          icon="funnel-outline"
          label={t('forum.filter.open')}
          style={styles.button}
          onPress={() => setChosen(filters)}
        />
        <Button
          variant="secondary"
          icon="person-outline"
          label={t('forum.account.title')}
          style={styles.button}
          onPress={onOpenAccount}
        />
      </Row>
      {active.length > 0 && (
        <Row shouldWrap>
          {active.map(({ name, describe }) => (
            <Pill key={name} {...describe(t, filters[name])} />
          ))}
        </Row>
      )}
      <Dialog
        isOpen={chosen !== null}
        title={t('forum.filter.open')}
        onClose={() => setChosen(null)}
      >
        {CHOICES.map(({ name, icon, values, describe }) => (
          <Field key={name} label={t(`forum.${name}.label`)} icon={icon}>
            <ChoiceChips
              label={t(`forum.${name}.label`)}
              options={values.map((value) => describe(t, value))}
              value={chosen?.[name]}
              onChange={(value) => setChosen({ ...chosen, [name]: value })}
            />
          </Field>
        ))}
        <Button icon="checkmark" label={t('forum.filter.apply')} onPress={apply} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
