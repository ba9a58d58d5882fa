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
  const { runId } = route.params;
  const courseTitle = useCourseTitle(runId);
  const documentsQuery = useDocuments((document) => document.runId === runId);
  const documents = documentsQuery.data ?? [];
  const certificates = sortCertificates(documents.filter(isCertificate), useNow());
  const materials = sortByName(documents.filter((document) => !isCertificate(document)));

  return (
    <Screen
      title="Documents"
      headerAction={<DownloadAllButton documents={[...certificates, ...materials]} />}
    >
      <QueryContent query={documentsQuery}>
        {() => (
          <>
            <AppText variant="detail" color="textSecondary">
              {courseTitle}
            </AppText>
            <DocumentSection
              title={certificates.length > 1 ? 'Certificates' : 'Certificate'}
              edgeColor="warning"
              documents={certificates}
            />
            <DocumentSection title="Course material" documents={materials} />
            {documents.length === 0 && (
              <EmptyState
                icon="document-text-outline"
                title="No documents yet"
                description="Course material and your certificate appear here when they are ready."
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
