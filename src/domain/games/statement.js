import { sumBy } from '../../utils/lists.js';

/** `neither` is money that moves without being earned or spent by the farm, such as a loan. */
export const TRANSACTION_KINDS = ['income', 'expense', 'neither'];

const addUp = (line, parts) => ({ ...line, parts, amount: sumBy(parts, ({ amount }) => amount) });

function listSide({ transactions }, kind) {
  const own = transactions.filter((transaction) => transaction.kind === kind);
  const labels = [...new Set(own.map(({ group }) => group).filter(Boolean))];
  const groups = labels.map((label) =>
    addUp(
      { id: `group/${kind}/${label}`, type: 'group', label },
      own.filter(({ group }) => group === label),
    ),
  );
  const loose = own.filter(({ group }) => !group);
  return [...groups, addUp({ id: `total/${kind}`, type: kind }, [...groups, ...loose])];
}

/** The income statement in order: each side's groups and total, then the net. `parts` make a line. */
export function buildStatement(exercise) {
  const sides = [listSide(exercise, 'income'), listSide(exercise, 'expense')];
  const [income, expense] = sides.map((lines) => lines.at(-1));
  const amount = income.amount - expense.amount;
  return [...sides.flat(), { id: 'total/net', type: 'net', parts: [income, expense], amount }];
}

export const listKinds = ({ transactions }) =>
  TRANSACTION_KINDS.filter((kind) => transactions.some((each) => each.kind === kind));
