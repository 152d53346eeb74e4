import {groupBy} from '../../../domain/groupBy';
import {createSearchKey, filterBySearch} from '../../../domain/searchText';

const isArchived = record => record.archivedAt !== null;

/** Returns the `GroupedList` sections of `records`, with the archived ones last. */
export function splitByArchive(records, title, t) {
  return [
    {title, items: records.filter(record => !isArchived(record))},
    {title: t('registers.archived'), items: records.filter(isArchived)},
  ];
}

function compareSearchKeys(a, b) {
  return Number(a.searchKey > b.searchKey) - Number(a.searchKey < b.searchKey);
}

/** Returns the rows of a register: by name, or for registrations the newest first. */
export function prepareEntries(type, records, properties = []) {
  const activeProperties = groupBy(
    properties.filter(property => !isArchived(property)),
    property => property.clientId,
  );
  const entries = records.map(record => ({
    ...record,
    type,
    searchKey: record.searchKey ?? createSearchKey([record.number]),
    propertyCount: activeProperties.get(record.id)?.length ?? 0,
  }));
  return type === 'registration'
    ? entries.sort((a, b) => b.registeredOn.localeCompare(a.registeredOn))
    : entries.sort(compareSearchKeys);
}

/** A search of the clients also finds their properties. */
export function createListSections(
  {type, entries, properties = [], searchText, deadlineIndex},
  t,
) {
  const search = items =>
    filterBySearch(items, searchText, item => item.searchKey);
  const foundProperties = (searchText.trim() ? search(properties) : []).map(
    property => ({...property, type: 'property', showsClient: true}),
  );
  const [current, archived] = splitByArchive(
    [...search(entries), ...foundProperties],
    null,
    t,
  );
  // Only the current registration has a deadline.
  const isSuperseded = entry =>
    entry.type === 'registration' && !deadlineIndex.has(entry.id);
  return [
    {
      title: foundProperties.length > 0 && t('registers.title.client'),
      items: current.items.filter(
        entry => entry.type === type && !isSuperseded(entry),
      ),
    },
    {
      title: t('registers.title.property'),
      items: current.items.filter(entry => entry.type === 'property'),
    },
    {
      title: t('registers.superseded'),
      items: current.items.filter(isSuperseded),
    },
    archived,
  ];
}
