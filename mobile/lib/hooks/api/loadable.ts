/** The part of a query that screens use. `data` may be there from the cache while `error` is set. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): unknown;
}

export function withData<Data>(
  { error, isFetching, refetch }: Loadable<unknown>,
  data: Data | undefined,
): Loadable<Data> {
  return { data, error, isFetching, refetch };
}
