import {selectSearchResults} from '../../database/search';

export function createSearchService({database}) {
  return {
    /**
     * Resolves `[{type, results, hasMore}]` for each of `types` that has a match.
     * `query` is not blank, and `limit` applies to each type.
     */
    async searchRecords({types, query, kindLabels, limit}) {
      const groups = [];
      for (const type of types) {
        const results = await selectSearchResults(database, type, {
          query,
          kindLabels,
          limit: limit + 1,
        });
        groups.push({
          type,
          results: results.slice(0, limit),
          hasMore: results.length > limit,
        });
      }
      return groups.filter(group => group.results.length > 0);
    },
  };
}
