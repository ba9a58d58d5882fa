import { useAction } from '@/hooks/useAction';
import Button from './Button';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

/** Stands in for an app that cannot start or render. `onRetry` may be asynchronous. */
export default function ErrorScreen({ onRetry, children }) {
  const { runAction, isPending } = useAction(onRetry);
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          description="Your answers and downloads are safe."
        >
          <Button label="Try again" isBusy={isPending} onPress={() => runAction()} />
          {children}
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
