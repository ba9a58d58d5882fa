import TextButton from '@/components/TextButton';
import { useDownloads } from '@/hooks/useDocuments';

export default function DownloadAllButton({ documents }) {
  const { areAllAvailable, isDownloading, downloadAll, cancelAll } = useDownloads(documents);
  if (isDownloading) return <TextButton label="Cancel all" onPress={cancelAll} />;
  return !areAllAvailable && <TextButton label="Download all" onPress={downloadAll} />;
}
