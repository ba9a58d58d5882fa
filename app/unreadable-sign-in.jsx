import EmptyState from '@/components/EmptyState';
import ScreenFrame from '@/components/ScreenFrame';
import ScrollContent from '@/components/ScrollContent';
import StartAgainButton from '@/components/StartAgainButton';
import { useTranslation } from '@/hooks/useTranslation';

export default function UnreadableSignInScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t('signIn.unreadableTitle')}
          description={t('signIn.unreadableText')}
        >
          <StartAgainButton />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
