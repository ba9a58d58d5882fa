import { useState } from 'react';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import ListRow from '@/components/ListRow';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useResource } from '@/hooks/useResource';
import { buildDeletionRequestUrl, DELETION_TOPIC } from '@/utils/domain/privacy';

/** Says what deletion removes, then prepares the e-mail that asks `provider` for it. */
export default function DeletionRequestRow({ provider }) {
  const { data: participant } = useResource('participant');
  const openUrl = useOpenUrl();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function writeRequest() {
    setIsDialogOpen(false);
    openUrl(buildDeletionRequestUrl(provider, participant));
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        color="error"
        title="Ask to delete my account"
        trailing={null}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isVisible={isDialogOpen}
        title={DELETION_TOPIC.title}
        message={DELETION_TOPIC.text}
        onClose={() => setIsDialogOpen(false)}
      >
        <Button icon="mail-outline" label="Write the e-mail" onPress={writeRequest} />
      </Dialog>
    </>
  );
}
