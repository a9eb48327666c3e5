import { addDays } from '../../utils/dates.js';

const GAPS_IN_DAYS = [2, 7, 30];
export const ROUND_SIZE = 5;

/**
 * Where a question's review stands after an answer, in a quiz or a review round. `step` counts the
 * gaps already bridged, and `dueOn` is null after the last. A right answer before its day moves
 * nothing. A missed safety question is due at once, until it is answered.
 */
export function scheduleReview(review, { isRight, isSafety, today }) {
  if (!isRight) {
    return { step: 0, isMissed: true, dueOn: isSafety ? today : addDays(today, GAPS_IN_DAYS[0]) };
  }
  if (review && !isDue(review, today)) return review;
  const step = !review || (review.isMissed && isSafety) ? 0 : review.step + 1;
  const gap = GAPS_IN_DAYS[step];
  return { step, isMissed: false, dueOn: gap ? addDays(today, gap) : null };
}

const isDue = ({ dueOn }, today) => dueOn !== null && dueOn <= today;

const urgency = ({ isMissed, isSafety }) => (isMissed ? 1 + Number(isSafety) : 0);

/** Missed safety questions, then other missed ones, then the longest overdue. */
export const listDueReviews = (reviews, today) =>
  reviews
    .filter((review) => isDue(review, today))
    .sort(
      (a, b) => urgency(b) - urgency(a) || Number(a.dueOn > b.dueOn) - Number(a.dueOn < b.dueOn),
    );
