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
import { useTranslation } from '@/hooks/useTranslation';
import { describeExpiry, describeFileType } from '@/utils/documentText';
import { formatFileSize } from '@/utils/domain/formatFileSize';
import { formatDay } from '@/utils/scheduleText';

const STATUS_LINES = {
  available: { icon: 'checkmark-circle', color: 'success', textKey: 'documents.available' },
  queued: { icon: 'time-outline', color: 'textSecondary', textKey: 'documents.queued' },
  failed: { icon: 'alert-circle', color: 'error', textKey: 'documents.failed' },
};

const RENEWAL_LINES = {
  renewed: { icon: 'refresh-circle', color: 'primary', textKey: 'renewal.renewed' },
  booked: { icon: 'calendar', color: 'primary', textKey: 'renewal.booked' },
};

function DocumentControl({ name, status, openDocument, shareDocument, downloadDocument, cancelDownload }) {
  const { t } = useTranslation();
  switch (status) {
    case 'available':
      return (
        <IconButton icon="share-outline" label={t('documents.share', { name })} onPress={shareDocument} />
      );
    case 'queued':
    case 'downloading':
      return (
        <IconButton
          icon="close-circle-outline"
          color="textSecondary"
          label={t('documents.cancel', { name })}
          onPress={cancelDownload}
        />
      );
    case 'failed':
      return (
        <TextButton
          label={t('common.retry')}
          aria-label={t('documents.retry', { name })}
          onPress={openDocument}
        />
      );
    default:
      return (
        <IconButton
          icon="download-outline"
          label={t('documents.download', { name })}
          onPress={downloadDocument}
        />
      );
  }
}

export default function DocumentRow({ document, hasCourseTitle = false }) {
  const { t, i18n } = useTranslation();
  const download = useDocument(document);
  const run = useEnrolment(document.runId).data?.run;
  const nowMs = useNow();
  const timeZone = run?.venue.timeZone;
  const fileType = describeFileType(i18n, document);
  const publishedDay = formatDay(i18n, document.publishedAt, nowMs, { timeZone, isShort: true });
  const details = [
    hasCourseTitle && run?.course.title,
    `${fileType.label} · ${formatFileSize(i18n, document.sizeBytes)} · ${publishedDay}`,
  ];
  const expiry = document.expiresAt && describeExpiry(i18n, document.expiresAt, nowMs, timeZone);
  const translateLine = (line) => line && { icon: line.icon, color: line.color, text: t(line.textKey) };
  const renewalLine = translateLine(RENEWAL_LINES[document.renewal]);
  const statusLine = translateLine(STATUS_LINES[download.status]);
  useAnnouncement(download.status === 'failed' && t('documents.failedNamed', { name: document.name }));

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
                <ProgressBar label={t('documents.downloading')} fraction={download.downloadFraction} />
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
            label={t('documents.show')}
            aria-label={t('documents.showNamed', { name: document.name })}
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
