import { useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { colors } from '../../constants/colors.js';
import { space } from '../../constants/layout.js';
import { typeScale } from '../../constants/typography.js';
import { useServices } from '../../hooks/useServices.js';
import { formatFrancs } from '../../utils/formatNumbers.js';

const SIGNS = { income: '+', expense: '\u2212' };

export const MONEY_INKS = { income: colors.successDark, expense: colors.errorDark };

export const signFrancs = (kind, amount) => (amount ? SIGNS[kind] : '') + formatFrancs(amount);

const VARIANTS = ['display', 'title', 'heading', 'label'];
const EMS_PER_CHARACTER = 0.52;
const MARGINS = 4 * space.lg;

/** A signed amount, in the largest type up to `variant` at which it fits a card on one line. */
export default function Money({ kind, amount, variant = 'title', ...props }) {
  const room = (useWindowDimensions().width - MARGINS) / useServices().display.fontScale();
  const text = signFrancs(kind, amount);
  const fitting = VARIANTS.slice(VARIANTS.indexOf(variant)).find(
    (each) => text.length * EMS_PER_CHARACTER * typeScale[each].fontSize <= room,
  );
  return (
    <AppText variant={fitting ?? 'tag'} color={amount ? MONEY_INKS[kind] : colors.muted} {...props}>
      {text}
    </AppText>
  );
}
