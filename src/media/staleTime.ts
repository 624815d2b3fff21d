/** A `staleTime` for a result that never changes: the query runs again only until it succeeds. */
export function keepFirstResult(query: { state: { data: unknown } }): 'static' | 0 {
  return query.state.data === undefined ? 0 : 'static';
}
