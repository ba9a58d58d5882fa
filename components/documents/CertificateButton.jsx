import { useNavigation } from '@react-navigation/native';
import IconButton from '@/components/IconButton';
import { useDocument, useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/hooks/useTranslation';
import { isCertificate } from '@/utils/domain/documents';

function OpenButton({ certificate, label }) {
  const { status, openDocument } = useDocument(certificate);
  const icon = status === 'downloading' ? 'hourglass-outline' : 'ribbon';
  return <IconButton hasTile icon={icon} color="warning" label={label} onPress={openDocument} />;
}

/** Opens the certificate `certificateId`, or lists the documents of its run when that has several certificates. */
export default function CertificateButton({ certificateId, courseTitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const certificates = useDocuments(isCertificate).data ?? [];
  const certificate = certificates.find(({ id }) => id === certificateId);
  if (!certificate) return null;
  const { runId } = certificate;
  if (certificates.filter((other) => other.runId === runId).length === 1) {
    return <OpenButton certificate={certificate} label={t('certificates.open', { course: courseTitle })} />;
  }
  return (
    <IconButton
      hasTile
      icon="ribbon"
      color="warning"
      label={t('certificates.openSeveral', { course: courseTitle })}
      onPress={() => navigation.navigate('Documents', { runId })}
    />
  );
}
