import AppText from '../../components/AppText.jsx';
import { colors } from '../../constants/colors.js';
import { formatFrancs } from '../../utils/formatNumbers.js';

const SIGNS = { income: '+', expense: '\u2212' };

export const MONEY_INKS = { income: colors.successDark, expense: colors.errorDark };

// The largest type at which a figure of that length fits 320 dp with 200% text.
const sizeFor = ({ length }, isLarge) =>
  isLarge && length <= 9 ? 'display' : length <= 12 ? 'title' : 'label';

export default function Money({ kind, amount, isLarge, ...props }) {
  const text = (amount ? SIGNS[kind] : '') + formatFrancs(amount);
  return (
    <AppText
      variant={sizeFor(text, isLarge)}
      color={amount ? MONEY_INKS[kind] : colors.muted}
      {...props}
    >
      {text}
    </AppText>
  );
}
