import { useState } from 'react';
import ConfirmDialog from '@/components/ConfirmDialog';
import ListRow from '@/components/ListRow';
import { useAuth } from '@/hooks/useAuth';
import { useStoredSizes } from '@/hooks/useDocuments';
import { useHasUnsentChanges } from '@/hooks/useHasUnsentChanges';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/hooks/useTranslation';

/** Returns the text that says what signing out now would lose, if anything. */
function useSignOutWarning() {
  const { t } = useTranslation();
  const hasUnsentChanges = useHasUnsentChanges();
  const isOffline = useIsOffline();
  const { totalBytes } = useStoredSizes();
  if (hasUnsentChanges) return t('signOut.unsentChanges');
  if (isOffline) return t('signOut.offline');
  if (totalBytes > 0) return t('signOut.downloads');
  return undefined;
}

export default function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const warning = useSignOutWarning();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        color="error"
        title={t('signOut.action')}
        trailing={null}
        onPress={warning ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={warning ?? t('signOut.allSent')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
