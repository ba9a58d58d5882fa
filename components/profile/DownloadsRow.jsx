import { useState } from 'react';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import { useStoredSizes } from '@/hooks/useDocuments';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFileSize } from '@/utils/domain/formatFileSize';

export default function DownloadsRow() {
  const { t, i18n } = useTranslation();
  const { totalBytes, materialBytes, removeMaterials } = useStoredSizes();
  const [isConfirming, setIsConfirming] = useState(false);
  const totalSize = formatFileSize(i18n, totalBytes);
  const canFreeSpace = materialBytes > 0;

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('downloads.title')}
        details={[t(canFreeSpace ? 'downloads.removableSize' : 'downloads.size', { size: totalSize })]}
        onPress={canFreeSpace ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('downloads.removeTitle')}
        message={t('downloads.removeText', { size: formatFileSize(i18n, materialBytes) })}
        confirmLabel={t('downloads.confirmRemove')}
        onConfirm={removeMaterials}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
