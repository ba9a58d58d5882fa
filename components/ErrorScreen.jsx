import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/hooks/useTranslation';
import Button from './Button';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

/** Stands in for an app that cannot start or render. `onRetry` may be asynchronous. */
export default function ErrorScreen({ onRetry, children }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction(onRetry);
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t('errors.unknownTitle')}
          description={t('errors.dataIsSafe')}
        >
          <Button label={t('errors.tryAgain')} isBusy={isPending} onPress={() => runAction()} />
          {children}
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
