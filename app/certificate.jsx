import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import ScrollContent from '@/components/ScrollContent';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useDocuments } from '@/hooks/useDocuments';
import { useServices } from '@/hooks/useServices';
import { useStoredFile } from '@/hooks/useStoredFile';
import { useTranslation } from '@/hooks/useTranslation';

/** A downloaded certificate at full size, for someone who asks to see it. */
export default function CertificateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { FileView } = useServices().device;
  const [certificate] = useDocuments(({ id }) => id === route.params.documentId).data ?? [];
  const { isStored, isOutdated, fileUri } = useStoredFile(certificate);
  const [failedUri, setFailedUri] = useState();

  if (!isStored || fileUri === failedUri) {
    return (
      <Screen title={t('certificates.singleTitle')}>
        <ScrollContent>
          <EmptyState
            icon="ribbon-outline"
            title={isStored ? t('certificates.cannotShowTitle') : t('errors.goneTitle')}
            description={isStored ? t('certificates.cannotShowText') : t('errors.goneText')}
            actionLabel={t('certificates.goBack')}
            onAction={navigation.goBack}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('certificates.singleTitle')}>
      {isOutdated && (
        <View style={styles.banner}>
          <Banner color="warning" message={t('documents.outdated')} />
        </View>
      )}
      {fileUri && (
        <FileView fileUri={fileUri} label={certificate.name} onError={() => setFailedUri(fileUri)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
});
