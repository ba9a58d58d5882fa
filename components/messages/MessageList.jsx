import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import EmptyState from '@/components/EmptyState';
import PageFooter from '@/components/PageFooter';
import QueryList from '@/components/QueryList';
import { useMessages } from '@/hooks/useMessages';
import { useTranslation } from '@/hooks/useTranslation';
import MessageCard from './MessageCard';

// A new message does not move the rows that are being read, but comes into view at the top of the list.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 40 };

/** The messages of `runId`, or the whole inbox. */
export default function MessageList({ runId, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inboxQuery, olderMessagesQuery, messages, loadOlderMessages } = useMessages(runId);
  const openMessage = useCallback((messageId) => navigation.push('Message', { messageId }), [navigation]);

  return (
    <QueryList
      testID="message-list"
      query={inboxQuery}
      items={messages}
      renderItem={({ item }) => <MessageCard message={item} onOpen={openMessage} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadOlderMessages}
      ListHeaderComponent={header}
      ListFooterComponent={<PageFooter query={olderMessagesQuery} errorMessage={t('messages.olderFailed')} />}
      emptyState={
        olderMessagesQuery.isLoading || olderMessagesQuery.isError ? null : (
          <EmptyState
            icon="mail-outline"
            title={t('messages.emptyTitle')}
            description={t('messages.emptyText')}
          />
        )
      }
    />
  );
}
