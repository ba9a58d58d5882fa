import EmptyState from '@/components/EmptyState';
import ScreenFrame from '@/components/ScreenFrame';
import ScrollContent from '@/components/ScrollContent';
import TextButton from '@/components/TextButton';
import { useAuth } from '@/hooks/useAuth';
import { useTranslation } from '@/hooks/useTranslation';

export default function UnreadableSignInScreen() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t('signIn.unreadableTitle')}
          description={t('signIn.unreadableText')}
        >
          <TextButton label={t('signIn.startAgain')} onPress={signOut} />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
