import { useState } from 'react';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import ListRow from '@/components/ListRow';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useResource } from '@/hooks/useResource';
import { useTranslation } from '@/hooks/useTranslation';
import { buildDeletionRequestUrl } from '@/utils/domain/privacy';

/** Says what deletion removes, then prepares the e-mail that asks `provider` for it. */
export default function DeletionRequestRow({ provider }) {
  const { t, i18n } = useTranslation();
  const { data: participant } = useResource('participant');
  const openUrl = useOpenUrl();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function writeRequest() {
    setIsDialogOpen(false);
    openUrl(buildDeletionRequestUrl(i18n, provider, participant));
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        color="error"
        title={t('deletionRequest.action')}
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isVisible={isDialogOpen}
        title={t('privacy.deletion.title')}
        message={t('privacy.deletion.text')}
        onClose={() => setIsDialogOpen(false)}
      >
        <Button icon="mail-outline" label={t('deletionRequest.write')} onPress={writeRequest} />
      </Dialog>
    </>
  );
}
