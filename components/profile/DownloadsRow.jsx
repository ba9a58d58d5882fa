import { useState } from 'react';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import { useStoredSizes } from '@/hooks/useDocuments';
import { formatFileSize } from '@/utils/documentText';

export default function DownloadsRow() {
  const { totalBytes, materialBytes, removeMaterials } = useStoredSizes();
  const [isConfirming, setIsConfirming] = useState(false);
  const totalSize = formatFileSize(totalBytes);
  const canFreeSpace = materialBytes > 0;

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Downloads"
        details={[canFreeSpace ? `${totalSize} on this phone · Free up space` : `${totalSize} on this phone`]}
        onPress={canFreeSpace ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Free up space?"
        message={`This removes ${formatFileSize(materialBytes)} of course material, which you can download again. Your certificates stay on this phone.`}
        confirmLabel="Remove downloads"
        onConfirm={removeMaterials}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
