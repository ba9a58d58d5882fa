import TextButton from '@/components/TextButton';
import { useDownloads } from '@/hooks/useDocuments';
import { useTranslation } from '@/hooks/useTranslation';

export default function DownloadAllButton({ documents }) {
  const { t } = useTranslation();
  const { areAllAvailable, isDownloading, downloadAll, cancelAll } = useDownloads(documents);
  if (isDownloading) return <TextButton label={t('documents.cancelAll')} onPress={cancelAll} />;
  return !areAllAvailable && <TextButton label={t('documents.downloadAll')} onPress={downloadAll} />;
}
