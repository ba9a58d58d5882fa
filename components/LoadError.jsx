import { NetworkError } from '@/utils/errors';
import EmptyState from './EmptyState';

export default function LoadError({ error, onRetry }) {
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'You are offline' : 'This could not be loaded'}
      description={isOffline ? 'Connect to the internet and try again.' : 'Please try again in a moment.'}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
