import AppText from '@/components/AppText';
import DocumentRow from '@/components/documents/DocumentRow';
import EmptyState from '@/components/EmptyState';
import QueryContent from '@/components/QueryContent';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import TextButton from '@/components/TextButton';
import { useDocuments, useDownloads } from '@/hooks/useDocuments';
import { useCourseTitle } from '@/hooks/useEnrolments';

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
  const { availableDocuments, downloadDocuments } = useDownloads(documents);
  const filterByKind = (kind) => documents.filter((document) => document.kind === kind);

  return (
    <Screen
      title="Documents"
      headerAction={
        availableDocuments.length < documents.length && (
          <TextButton label="Download all" onPress={() => downloadDocuments(documents)} />
        )
      }
    >
      <QueryContent query={documentsQuery}>
        {() => (
          <>
            <AppText variant="detail" color="textSecondary">
              {courseTitle}
            </AppText>
            <DocumentSection
              title="Certificate"
              edgeColor="warning"
              documents={filterByKind('certificate')}
            />
            <DocumentSection title="Course material" documents={filterByKind('material')} />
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
