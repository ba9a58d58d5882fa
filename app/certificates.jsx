import DocumentRow from '@/components/documents/DocumentRow';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import { useDocuments } from '@/hooks/useDocuments';
import { useNow } from '@/hooks/useNow';
import { sortCertificates } from '@/utils/documentOrder';
import { isCertificate } from '@/utils/domain/documents';

export default function CertificatesScreen() {
  const certificatesQuery = useDocuments(isCertificate);
  const nowMs = useNow();
  return (
    <Screen title="Certificates">
      <QueryList
        query={certificatesQuery}
        items={sortCertificates(certificatesQuery.data ?? [], nowMs)}
        renderItem={({ item }) => (
          <RowGroup edgeColor="warning">
            <DocumentRow document={item} hasCourseTitle />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title="No certificates yet"
            description="When you complete a course that gives one, it is saved here for use offline."
          />
        }
      />
    </Screen>
  );
}
