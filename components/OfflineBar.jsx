import { useAccount } from '@/hooks/useAccount';
import { useTodayMs } from '@/hooks/useNow';
import { useStore } from '@/hooks/useStore';
import { formatOfflineStatus } from '@/utils/scheduleText';
import Banner from './Banner';

export default function OfflineBar() {
  const { updatedAtMs } = useStore(useAccount().sync.store);
  return (
    <Banner
      icon="cloud-offline-outline"
      color="warning"
      isAnnounced={false}
      message={formatOfflineStatus(updatedAtMs, useTodayMs())}
    />
  );
}
