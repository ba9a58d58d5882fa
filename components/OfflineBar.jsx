import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTodayMs } from '@/hooks/useNow';
import { useStore } from '@/hooks/useStore';
import { useTranslation } from '@/hooks/useTranslation';
import { formatSyncStatus } from '@/utils/syncStatusText';
import Banner from './Banner';

/** Says when the data was last updated, while the app is offline or its syncs fail. */
export default function OfflineBar() {
  const { i18n } = useTranslation();
  const { updatedAtMs, hasFailed } = useStore(useAccount().sync.store);
  const isOffline = useIsOffline();
  const todayMs = useTodayMs();
  if (!isOffline && !hasFailed) return null;
  return (
    <Banner
      icon={isOffline ? 'cloud-offline-outline' : 'time-outline'}
      color="warning"
      isAnnounced={false}
      message={formatSyncStatus(i18n, { isOffline, updatedAtMs }, todayMs)}
    />
  );
}
