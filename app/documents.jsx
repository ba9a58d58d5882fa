import AppText from '@/components/AppText';
import DocumentRow from '@/components/documents/DocumentRow';
import DownloadAllButton from '@/components/documents/DownloadAllButton';
import EmptyState from '@/components/EmptyState';
import QueryContent from '@/components/QueryContent';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import { useDocuments } from '@/hooks/useDocuments';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { sortByName, sortCertificates } from '@/utils/documentOrder';
import { isCertificate } from '@/utils/domain/documents';

function DocumentSection({ title, documents, edgeColor }) {
  if (documents.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup edgeColor={edgeColor}>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function DocumentsScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { runId } = route.params;
  const courseTitle = useCourseTitle(runId);
  const documentsQuery = useDocuments((document) => document.runId === runId);
  const documents = documentsQuery.data ?? [];
  const certificates = sortCertificates(i18n, documents.filter(isCertificate), useNow());
  const materials = sortByName(
    i18n,
    documents.filter((document) => !isCertificate(document)),
  );

  return (
    <Screen
      title={t('documents.title')}
      headerAction={<DownloadAllButton documents={[...certificates, ...materials]} />}
    >
      <QueryContent query={documentsQuery}>
        {() => (
          <>
            <AppText variant="detail" color="textSecondary">
              {courseTitle}
            </AppText>
            <DocumentSection
              title={certificates.length > 1 ? t('certificates.title') : t('certificates.singleTitle')}
              edgeColor="warning"
              documents={certificates}
            />
            <DocumentSection title={t('documents.material')} documents={materials} />
            {documents.length === 0 && (
              <EmptyState
                icon="document-text-outline"
                title={t('documents.emptyTitle')}
                description={t('documents.emptyText')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
