/** The part of a TanStack Query result that a page reads. */
export interface PageQuery<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => Promise<unknown>;
}
