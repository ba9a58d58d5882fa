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
import { OUTDATED_FILE_MESSAGE } from '@/utils/documentText';

/** A downloaded certificate at full size, for someone who asks to see it. */
export default function CertificateScreen({ navigation, route }) {
  const { FileView } = useServices().device;
  const [certificate] = useDocuments(({ id }) => id === route.params.documentId).data ?? [];
  const { isStored, isOutdated, fileUri } = useStoredFile(certificate);
  const [hasFailed, setHasFailed] = useState(false);

  if (!isStored || hasFailed) {
    return (
      <Screen title="Certificate">
        <ScrollContent>
          <EmptyState
            icon="ribbon-outline"
            title={isStored ? 'This certificate cannot be shown here' : 'This is no longer available'}
            description={
              isStored
                ? 'Go back and tap its name to open it in another app.'
                : 'Your course provider may have changed or removed it.'
            }
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title="Certificate">
      {isOutdated && (
        <View style={styles.banner}>
          <Banner color="warning" message={OUTDATED_FILE_MESSAGE} />
        </View>
      )}
      {fileUri && <FileView fileUri={fileUri} label={certificate.name} onError={() => setHasFailed(true)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
});
