import { sumBy } from '../../utils/lists.js';
import { groupBy, inNameOrder, newestFirst } from './ordering.js';

/** A planned cycle is growing from its sowing date on, with nothing to store on that day. */
export const cycleOn = (cycle, today) =>
  cycle.status === 'planned' && cycle.sowingDate <= today ? { ...cycle, status: 'growing' } : cycle;

export const isHarvest = (activity) => activity?.type === 'harvest' && !activity.isPlanned;

/** The weight of a cycle's harvests, or null if none was weighed. */
export function sumYield(activities) {
  // Added as whole numbers, so that the order of the harvests cannot change the total.
  const scaled = sumBy(activities.filter(isHarvest), ({ quantity }) => Math.round(quantity * 1e4));
  return scaled / 1e4 || null;
}

/** The cycle once one activity has gone from `before` to `after`, leaving it with `activities`. */
export function settleCycle(cycle, activities, { before, after }) {
  let { status } = cycle;
  if (isHarvest(after) && !isHarvest(before)) status = 'harvested';
  else if (status === 'harvested' && !activities.some(isHarvest)) status = 'growing';
  return { ...cycle, status, yieldKg: sumYield(activities) };
}

export const isUnderWay = ({ status }) => status === 'planned' || status === 'growing';

/** Each plot with its cycles under way or, failing those, its last one. */
export function listPlots(plots, cycles) {
  const cyclesByPlot = groupBy(Object.values(cycles), ({ plotId }) => plotId);
  return inNameOrder(Object.values(plots), ({ name }) => name).map((plot) => {
    const own = newestFirst(cyclesByPlot.get(plot.id) ?? [], 'sowingDate');
    return { ...plot, cycles: own.some(isUnderWay) ? own.filter(isUnderWay) : own.slice(0, 1) };
  });
}
