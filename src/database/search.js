import {normalizeSearchText, splitSearchTerms} from '../domain/searchText';
import {selectJobSummaries} from './jobSummaries';

const PROPERTY_KEY = 'properties.search_key || char(10) || clients.search_key';
const CLIENT_JOIN = 'JOIN clients ON clients.id = properties.client_id';

// own_key ranks a record whose own text matches above one that matches through a parent.
const RECORD_QUERIES = {
  client: `SELECT id, name, contact, archived_at IS NOT NULL AS is_archived,
      search_key AS own_key, search_key AS full_key
    FROM clients`,
  property: `SELECT properties.id, properties.name, location, clients.name AS client_name,
      COALESCE(properties.archived_at, clients.archived_at) IS NOT NULL AS is_archived,
      properties.search_key AS own_key, ${PROPERTY_KEY} AS full_key
    FROM properties ${CLIENT_JOIN}`,
  tank: `SELECT tanks.id, tanks.name, kind, capacity_m3, properties.name AS property_name,
      COALESCE(tanks.archived_at, properties.archived_at, clients.archived_at) IS NOT NULL AS is_archived,
      tanks.search_key AS own_key, ${PROPERTY_KEY} || char(10) || tanks.search_key ||
        char(10) || CASE kind WHEN 'receiving' THEN ? ELSE ? END AS full_key
    FROM tanks JOIN properties ON properties.id = tanks.property_id ${CLIENT_JOIN}`,
};

/**
 * Returns up to `limit` matches of `type`: `'client'`, `'property'`, `'tank'` or
 * `'job'`. A tank also matches the label of its kind in `kindLabels`.
 */
export function selectSearchResults(
  database,
  type,
  {query, kindLabels, limit},
) {
  if (type === 'job') {
    return selectJobSummaries(database, {query}, {limit});
  }
  const terms = splitSearchTerms(query);
  const kindKeys =
    type === 'tank'
      ? [kindLabels.receiving, kindLabels.elevated].map(normalizeSearchText)
      : [];
  return database.selectAll(
    `SELECT * FROM (${RECORD_QUERIES[type]})
    WHERE ${terms.map(() => 'instr(full_key, ?) > 0').join(' AND ')}
    ORDER BY is_archived, instr(own_key, ?) = 0, full_key
    LIMIT CAST(? AS INTEGER)`,
    [...kindKeys, ...terms, terms[0], limit],
  );
}
