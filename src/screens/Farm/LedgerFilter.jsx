import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { SPANS } from '../../domain/farm/ledger.js';
import { addMonths } from '../../utils/months.js';
import DayField from './DayField.jsx';
import FilterChoice from './FilterChoice.jsx';
import { nameMonth, word } from './words.js';

const MONTHS_PER_STEP = { month: 1, year: 12 };

export default function LedgerFilter({ filter, listCategories, onChange }) {
  const { t } = useTranslation();
  const { span, month, category } = filter;
  const spanWord = (value) => ({ value, icon: 'calendar', label: t(`farm.ledger.spans.${value}`) });
  const anyCategory = { value: null, icon: 'funnel', label: t('farm.ledger.anyCategory') };

  const renderStep = (direction, icon, labelKey) => (
    <IconButton
      icon={icon}
      label={t(labelKey)}
      ground={colors.limePale}
      onPress={() => onChange('month', addMonths(month, direction * MONTHS_PER_STEP[span]))}
    />
  );

  return (
    <>
      <Row shouldWrap>
        <FilterChoice
          name={t('farm.ledger.period')}
          chosen={spanWord(span)}
          listOptions={() => SPANS.map(spanWord)}
          onChange={(value) => onChange('span', value)}
        />
        <FilterChoice
          name={t('farm.fields.category')}
          chosen={category ? word(t, category) : anyCategory}
          listOptions={() => [anyCategory, ...listCategories().map((each) => word(t, each))]}
          onChange={(value) => onChange('category', value)}
        />
      </Row>
      {span in MONTHS_PER_STEP && (
        <Row isSpread aria-live="polite">
          {renderStep(-1, 'chevron-back', 'farm.ledger.earlier')}
          <AppText variant="label" isCentered>
            {span === 'month' ? nameMonth(t, month) : month.slice(0, 4)}
          </AppText>
          {renderStep(1, 'chevron-forward', 'farm.ledger.later')}
        </Row>
      )}
      {span === 'dates' &&
        ['from', 'to'].map((name) => (
          <DayField
            key={name}
            name={name}
            label={t(`farm.ledger.${name}`)}
            value={filter[name]}
            onChange={onChange}
          />
        ))}
    </>
  );
}
