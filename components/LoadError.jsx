import { useTranslation } from '@/hooks/useTranslation';
import { NetworkError } from '@/utils/errors';
import EmptyState from './EmptyState';

export default function LoadError({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? t('errors.offlineTitle') : t('errors.loadTitle')}
      description={isOffline ? t('errors.offlineText') : t('errors.loadText')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
