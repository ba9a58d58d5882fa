import EmptyState from './EmptyState';
import LoadError from './LoadError';
import Skeleton from './Skeleton';

/** What a `query` without data shows: that its record is gone, its error, or a skeleton. */
export default function QueryFallback({ query }) {
  if (query.isFetching) return <Skeleton />;
  if (query.error) {
    return <LoadError error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) return <Skeleton />;
  return (
    <EmptyState
      icon="help-circle-outline"
      title="This is no longer available"
      description="Your course provider may have changed or removed it."
    />
  );
}
