import { EVENT_BOOKINGS } from './vocabulary.js';

export const SOURCE_TABLES = { activity: 'activities', sheep_event: 'sheepEvents' };

const BOOKINGS = {
  activities: (activity, farm) => ({
    source: 'activity',
    kind: 'expense',
    category: activity.type,
    amountFcfa: activity.costFcfa,
    label: farm.plots[farm.cycles[activity.cycleId].plotId].name,
    isPlanned: activity.isPlanned,
  }),
  sheepEvents: (event, farm) => ({
    source: 'sheep_event',
    ...EVENT_BOOKINGS[event.type],
    amountFcfa: event.amountFcfa,
    label: farm.sheep[event.sheepId].tag,
    isPlanned: false,
  }),
};

/** The transaction that an activity or a sheep event stands for, or null if no money moves. */
export function deriveTransaction(farm, table, record) {
  const booking = BOOKINGS[table](record, farm);
  if (!booking.kind || !booking.amountFcfa) return null;
  const { id, date, createdAt } = record;
  return { id: `${booking.source}:${id}`, sourceId: id, date, createdAt, ...booking };
}

/** The record that is edited or deleted in order to change a transaction. */
export const findSource = ({ id, source, sourceId }) =>
  source === 'manual'
    ? { table: 'transactions', id }
    : { table: SOURCE_TABLES[source], id: sourceId };
