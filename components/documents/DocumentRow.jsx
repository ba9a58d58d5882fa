import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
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
  queued: { icon: 'time-outline', color: 'textSecondary', text: 'Waiting to download' },
  failed: { icon: 'alert-circle', color: 'error', text: 'Download failed' },
};

const RENEWAL_LINES = {
  renewed: { icon: 'refresh-circle', color: 'primary', text: 'Renewed' },
  booked: { icon: 'calendar', color: 'primary', text: 'Renewal booked' },
};

function DocumentControl({ name, status, openDocument, shareDocument, downloadDocument, cancelDownload }) {
  switch (status) {
    case 'available':
      return <IconButton icon="share-outline" label={`Share ${name}`} onPress={shareDocument} />;
    case 'queued':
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
  const renewalLine = RENEWAL_LINES[document.renewal];
  const statusLine = STATUS_LINES[download.status];
  useAnnouncement(download.status === 'failed' && `${statusLine.text}: ${document.name}`);

  return (
    <>
      <View style={styles.row}>
        <ListRow
          icon={document.kind === 'certificate' ? 'ribbon-outline' : fileType.icon}
          title={document.name}
          details={details}
          trailing={null}
          aria-label={[document.name, ...details, expiry?.text, renewalLine?.text, statusLine?.text]
            .filter(Boolean)
            .join(', ')}
          aria-busy={download.status === 'downloading'}
          onPress={download.openDocument}
          style={styles.summary}
        >
          {expiry && (
            <AppText variant="detail" color={renewalLine ? 'textSecondary' : expiry.color}>
              {expiry.text}
            </AppText>
          )}
          {renewalLine && (
            <View style={styles.status}>
              <DetailLine variant="badge" {...renewalLine} />
            </View>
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
      {download.showDocument && (
        <View style={styles.showButton}>
          <Button
            variant="secondary"
            icon="expand-outline"
            label="Show"
            aria-label={`Show ${document.name}`}
            onPress={download.showDocument}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.sm },
  summary: { flex: 1 },
  showButton: { paddingBottom: SPACING.lg },
  status: { marginTop: SPACING.xs },
});
