export function refetchQueries(queries) {
  return Promise.all(queries.map(query => query.refetch()));
}
