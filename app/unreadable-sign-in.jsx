import EmptyState from '@/components/EmptyState';
import ScreenFrame from '@/components/ScreenFrame';
import ScrollContent from '@/components/ScrollContent';
import TextButton from '@/components/TextButton';
import { useAuth } from '@/hooks/useAuth';

export default function UnreadableSignInScreen() {
  const { signOut } = useAuth();
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title="Waiting for your phone"
          description="Your sign-in cannot be read right now. Unlock or restart your phone and the app will continue."
        >
          <TextButton label="Sign out and start again" onPress={signOut} />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
