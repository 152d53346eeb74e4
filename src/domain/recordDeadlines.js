import {groupBy} from './groupBy';

const OWNER_FIELDS = {client: 'clientId', property: 'propertyId'};

// A client or property owns the cleaning deadlines of its tanks.
const getOwnerField = type => OWNER_FIELDS[type] ?? 'recordId';

/** Returns a Map from the id of each record of `types` to its `deadlines`, in their order. */
export function indexDeadlines(deadlines, types) {
  return new Map(
    types
      .map(getOwnerField)
      .flatMap(fieldName => [...groupBy(deadlines, each => each[fieldName])]),
  );
}

/** Returns the `deadlines` of one record, in their order. */
export function filterRecordDeadlines(deadlines, type, id) {
  const fieldName = getOwnerField(type);
  return deadlines.filter(deadline => deadline[fieldName] === id);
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
