const OWNER_FIELDS = {client: 'clientId', property: 'propertyId'};

// A client or property owns the cleaning deadlines of its tanks.
const getOwnerField = type => OWNER_FIELDS[type] ?? 'recordId';

/** Returns a Map from the id of each record of `types` to the first of its `deadlines`. */
export function indexFirstDeadlines(deadlines, types) {
  const index = new Map();
  for (const fieldName of types.map(getOwnerField)) {
    for (const deadline of deadlines) {
      if (!index.has(deadline[fieldName])) {
        index.set(deadline[fieldName], deadline);
      }
    }
  }
  return index;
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
