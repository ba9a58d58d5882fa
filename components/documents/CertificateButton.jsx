import IconButton from '@/components/IconButton';
import { useDocument, useDocuments } from '@/hooks/useDocuments';

function OpenButton({ certificate, label }) {
  const { status, openDocument } = useDocument(certificate);
  const icon = status === 'downloading' ? 'hourglass-outline' : 'ribbon';
  return <IconButton hasTile icon={icon} color="warning" label={label} onPress={openDocument} />;
}

export default function CertificateButton({ certificateId, courseTitle }) {
  const [certificate] = useDocuments(({ id }) => id === certificateId).data ?? [];
  return (
    certificate && <OpenButton certificate={certificate} label={`Open certificate for ${courseTitle}`} />
  );
}
