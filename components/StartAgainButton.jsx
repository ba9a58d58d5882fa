import { useState } from 'react';
import { useAuth } from '@/hooks/useAuth';
import { useTranslation } from '@/hooks/useTranslation';
import ConfirmDialog from './ConfirmDialog';
import TextButton from './TextButton';

/** Signs out of an account that cannot be opened. It always asks, because what the account has stored is unknown. */
export default function StartAgainButton() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label={t('signIn.startAgain')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.offline')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
