import { useAsyncAction } from "./hooks";

/** Props for a list or page. Only a pull shows the indicator, as on iOS it pushes the content down. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const { run, busy } = useAsyncAction(refetch);
  return { refreshing: busy, onRefresh: run };
}
