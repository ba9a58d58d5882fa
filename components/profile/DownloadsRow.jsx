import { useState } from 'react';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import { useDocuments, useDownloads } from '@/hooks/useDocuments';
import { formatFileSize } from '@/utils/documentText';

const formatTotalSize = (documents) =>
  formatFileSize(documents.reduce((total, { sizeBytes }) => total + sizeBytes, 0));

export default function DownloadsRow() {
  const { availableDocuments, removeDownloads } = useDownloads(useDocuments(Boolean).data ?? []);
  const [isConfirming, setIsConfirming] = useState(false);
  const materials = availableDocuments.filter((document) => document.kind === 'material');
  const canFreeSpace = materials.length > 0;

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Downloads"
        details={[
          `${formatTotalSize(availableDocuments)} on this phone${canFreeSpace ? ' · Free up space' : ''}`,
        ]}
        onPress={canFreeSpace ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Free up space?"
        message={`This removes ${formatTotalSize(materials)} of course material, which you can download again. Your certificates stay on this phone.`}
        confirmLabel="Remove downloads"
        onConfirm={() => removeDownloads(materials)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
