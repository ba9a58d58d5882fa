import { useTranslation } from '@/hooks/useTranslation';
import EmptyState from './EmptyState';
import LoadError from './LoadError';
import Skeleton from './Skeleton';

/** What a `query` without data shows: that its record is gone, its error, or a skeleton. */
export default function QueryFallback({ query }) {
  const { t } = useTranslation();
  if (query.isFetching) return <Skeleton />;
  if (query.error) {
    return <LoadError error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) return <Skeleton />;
  return (
    <EmptyState icon="help-circle-outline" title={t('errors.goneTitle')} description={t('errors.goneText')} />
  );
}
