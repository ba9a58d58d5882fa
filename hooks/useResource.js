import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount';

/** Returns the query of the offline resource `name`, with its data passed through `select`. */
export function useResource(name, select) {
  const { cache } = useAccount();
  return useQuery({ ...cache.getQueryOptions(name), select }, cache.queryClient);
}
