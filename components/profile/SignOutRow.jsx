import { useState } from 'react';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import { useAuth } from '@/hooks/useAuth';
import { useHasUnsentChanges } from '@/hooks/useHasUnsentChanges';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Signs out at once, unless that would lose unsent changes or what the participant is using offline. */
export default function SignOutRow() {
  const { signOut } = useAuth();
  const hasUnsentChanges = useHasUnsentChanges();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        color="error"
        title="Sign out"
        trailing={null}
        onPress={hasUnsentChanges || isOffline ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={
          hasUnsentChanges
            ? 'Some of your changes or answers have not been sent yet. They will be lost.'
            : 'Your courses and downloads will be removed from this phone until you are online and sign in again.'
        }
        confirmLabel="Sign out anyway"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
