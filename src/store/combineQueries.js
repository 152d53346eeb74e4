/**
 * Joins RTK Query results into one for `QueryView`. Its `data` has the keys of
 * `queriesByName`, and is undefined until every query has data.
 */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName);
  const pendingQueries = Object.values(queriesByName).filter(
    query => query.data === undefined,
  );
  const failedQueries = pendingQueries.filter(query => query.isError);
  const data =
    pendingQueries.length > 0
      ? undefined
      : Object.fromEntries(entries.map(([name, query]) => [name, query.data]));
  return {
    data,
    currentData: data,
    isError: failedQueries.length > 0,
    error: failedQueries[0]?.error,
    refetch: () => failedQueries.forEach(query => query.refetch()),
  };
}
