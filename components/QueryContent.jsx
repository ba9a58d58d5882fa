import { useRefresh } from '@/hooks/useRefresh';
import QueryFallback from './QueryFallback';
import ScrollContent from './ScrollContent';

/** Scrollable, refreshable content. `children` is a function of the data of `query`. */
export default function QueryContent({ query, children }) {
  const refresh = useRefresh();
  return (
    <ScrollContent refresh={refresh}>
      {query.data ? children(query.data) : <QueryFallback query={query} />}
    </ScrollContent>
  );
}
