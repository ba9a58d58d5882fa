import { useState } from 'react';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import { useAuth } from '@/hooks/useAuth';
import { useStoredSizes } from '@/hooks/useDocuments';
import { useHasUnsentChanges } from '@/hooks/useHasUnsentChanges';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Returns the text that says what signing out now would lose, if anything. */
function useSignOutWarning() {
  const hasUnsentChanges = useHasUnsentChanges();
  const isOffline = useIsOffline();
  const { totalBytes } = useStoredSizes();
  if (hasUnsentChanges) return 'Some of your changes or answers have not been sent yet. They will be lost.';
  if (isOffline)
    {return 'Your courses and downloads will be removed from this phone until you are online and sign in again.';}
  if (totalBytes > 0)
    {return 'Your downloads will be removed from this phone. You can get them again after you sign in.';}
  return undefined;
}

export default function SignOutRow() {
  const { signOut } = useAuth();
  const warning = useSignOutWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        color="error"
        title="Sign out"
        trailing={null}
        onPress={warning ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={warning ?? 'All your changes have been sent.'}
        confirmLabel="Sign out anyway"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
