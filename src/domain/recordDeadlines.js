import {groupBy} from './groupBy';

/**
 * Returns a Map from each record id to its deadlines, in the order of
 * `deadlines`. The deadline of each of `tanks` also belongs to its property and
 * its client.
 */
export function indexDeadlinesByRecord(deadlines, tanks = []) {
  const tanksById = new Map(tanks.map(tank => [tank.id, tank]));
  const tankDeadlines = deadlines.filter(({recordId}) =>
    tanksById.has(recordId),
  );
  const groupByParent = fieldName =>
    groupBy(tankDeadlines, ({recordId}) => tanksById.get(recordId)[fieldName]);
  return new Map([
    ...groupBy(deadlines, deadline => deadline.recordId),
    ...groupByParent('propertyId'),
    ...groupByParent('clientId'),
  ]);
}

/** Returns `[{urgency, count}]` of the deadlines that need action, most urgent first. */
export function countAttention(deadlines) {
  return ['overdue', 'soon', 'unset']
    .map(urgency => ({
      urgency,
      count: deadlines.filter(deadline => deadline.urgency === urgency).length,
    }))
    .filter(({count}) => count > 0);
}
