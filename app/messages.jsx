import MessageList from '@/components/messages/MessageList';
import Screen from '@/components/Screen';
import TextButton from '@/components/TextButton';
import { useMarkAllRead, useUnreadCount } from '@/hooks/useMessages';
import { useTranslation } from '@/hooks/useTranslation';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const markAllRead = useMarkAllRead();
  return useUnreadCount() > 0 && <TextButton label={t('messages.markAllRead')} onPress={markAllRead} />;
}

export default function MessagesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('messages.title')} isTab headerAction={<MarkAllReadButton />}>
      <MessageList />
    </Screen>
  );
}
