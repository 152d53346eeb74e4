import {toMatchKey} from './matchKeys';

/**
 * Finds the property that a row names. Properties of one client and one name
 * are different buildings only when both have a location and these differ.
 */
export function createPropertyIndex() {
  const groups = new Map();

  function getGroup({clientName, propertyName}) {
    const key = `${toMatchKey(clientName)}\n${toMatchKey(propertyName)}`;
    if (!groups.has(key)) {
      groups.set(key, {byLocation: new Map(), current: null});
    }
    return groups.get(key);
  }

  return {
    /** Returns the indexed property, which is an earlier one when `property` duplicates it. */
    addProperty(clientName, property) {
      const group = getGroup({clientName, propertyName: property.name});
      const locationKey = toMatchKey(property.location);
      if (!group.byLocation.has(locationKey)) {
        group.byLocation.set(locationKey, property);
      }
      group.current ??= property;
      return group.byLocation.get(locationKey);
    },

    /** Returns the property of `row`, and calls `createProperty()` when it has none. */
    resolveProperty(row, createProperty) {
      const group = getGroup(row);
      const {byLocation} = group;
      const locationKey = toMatchKey(row.location);
      if (byLocation.has(locationKey)) {
        group.current = byLocation.get(locationKey);
      } else if (locationKey !== '' || group.current === null) {
        group.current = byLocation.get('') ?? createProperty();
        byLocation.delete('');
        byLocation.set(locationKey, group.current);
      }
      // A blank location continues the row above, as under a merged cell.
      return group.current;
    },
  };
}
