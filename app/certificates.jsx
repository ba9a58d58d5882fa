import DocumentRow from '@/components/documents/DocumentRow';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import RowGroup from '@/components/RowGroup';
import Screen from '@/components/Screen';
import { useDocuments } from '@/hooks/useDocuments';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { sortCertificates } from '@/utils/documentOrder';
import { isCertificate } from '@/utils/domain/documents';

export default function CertificatesScreen() {
  const { t, i18n } = useTranslation();
  const certificatesQuery = useDocuments(isCertificate);
  const nowMs = useNow();
  return (
    <Screen title={t('certificates.title')}>
      <QueryList
        query={certificatesQuery}
        items={sortCertificates(i18n, certificatesQuery.data ?? [], nowMs)}
        renderItem={({ item }) => (
          <RowGroup edgeColor="warning">
            <DocumentRow document={item} hasCourseTitle />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title={t('certificates.emptyTitle')}
            description={t('certificates.emptyText')}
          />
        }
      />
    </Screen>
  );
}
