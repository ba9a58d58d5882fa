import MessageList from '@/components/messages/MessageList';
import Screen from '@/components/Screen';
import TextButton from '@/components/TextButton';
import { useMarkAllRead, useUnreadCount } from '@/hooks/useMessages';

function MarkAllReadButton() {
  const markAllRead = useMarkAllRead();
  return useUnreadCount() > 0 && <TextButton label="Mark all read" onPress={markAllRead} />;
}

export default function MessagesScreen() {
  return (
    <Screen title="Messages" isTab headerAction={<MarkAllReadButton />}>
      <MessageList />
    </Screen>
  );
}
