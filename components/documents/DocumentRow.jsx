import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import DetailLine from '@/components/DetailLine';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import ProgressBar from '@/components/ProgressBar';
import TextButton from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDocument } from '@/hooks/useDocuments';
import { useEnrolment } from '@/hooks/useEnrolments';
import { useNow } from '@/hooks/useNow';
import { describeExpiry, describeFileType, formatFileSize } from '@/utils/documentText';
import { formatDay } from '@/utils/scheduleText';

const STATUS_LINES = {
  available: { icon: 'checkmark-circle', color: 'success', text: 'Available offline' },
  failed: { icon: 'alert-circle', color: 'error', text: 'Download failed' },
};

function DocumentControl({ name, status, openDocument, shareDocument, downloadDocument, cancelDownload }) {
  switch (status) {
    case 'available':
      return <IconButton icon="share-outline" label={`Share ${name}`} onPress={shareDocument} />;
    case 'downloading':
      return (
        <IconButton
          icon="close-circle-outline"
          color="textSecondary"
          label={`Cancel ${name}`}
          onPress={cancelDownload}
        />
      );
    case 'failed':
      return <TextButton label="Retry" aria-label={`Retry ${name}`} onPress={openDocument} />;
    default:
      return <IconButton icon="download-outline" label={`Download ${name}`} onPress={downloadDocument} />;
  }
}

export default function DocumentRow({ document, hasCourseTitle = false }) {
  const download = useDocument(document);
  const run = useEnrolment(document.runId).data?.run;
  const nowMs = useNow();
  const timeZone = run?.venue.timeZone;
  const fileType = describeFileType(document);
  const publishedDay = formatDay(document.publishedAt, nowMs, { timeZone, isShort: true });
  const details = [
    hasCourseTitle && run?.course.title,
    `${fileType.label} · ${formatFileSize(document.sizeBytes)} · ${publishedDay}`,
  ];
  const expiry = document.expiresAt && describeExpiry(document.expiresAt, nowMs, timeZone);
  const statusLine = STATUS_LINES[download.status];
  useAnnouncement(download.status === 'failed' && `${statusLine.text}: ${document.name}`);

  return (
    <View style={styles.row}>
      <ListRow
        icon={document.kind === 'certificate' ? 'ribbon-outline' : fileType.icon}
        title={document.name}
        details={details}
        trailing={null}
        aria-label={[document.name, ...details, expiry?.text, statusLine?.text].filter(Boolean).join(', ')}
        aria-busy={download.status === 'downloading'}
        onPress={download.openDocument}
        style={styles.summary}
      >
        {expiry && (
          <AppText variant="detail" color={expiry.color}>
            {expiry.text}
          </AppText>
        )}
        {download.status !== 'remote' && (
          <View style={styles.status}>
            {statusLine ? (
              <DetailLine variant="badge" {...statusLine} />
            ) : (
              <ProgressBar label="Downloading" fraction={download.downloadFraction} />
            )}
          </View>
        )}
      </ListRow>
      <DocumentControl name={document.name} {...download} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.sm },
  summary: { flex: 1 },
  status: { marginTop: SPACING.xs },
});
