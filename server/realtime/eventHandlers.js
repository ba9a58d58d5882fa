import { SIGNED_OUT_CLOSE_CODE } from '../../utils/domain/sync.js';
import { getI18n } from '../i18n.js';
import { renderMessage } from '../notices/renderMessage.js';
import { countUnreadMessages, filterRecipients, listMessagesWithRecipients } from '../queries/messages.js';

/** Returns, per type of published event, the function that relays it to the sockets in `registry`. */
export function createEventHandlers({ config, database }, registry) {
  async function relayDeliveredMessages({ messageIds }) {
    if (registry.isEmpty()) return;
    for (const { recipientIds, locale, ...row } of await listMessagesWithRecipients(database, messageIds)) {
      const message = renderMessage(row, getI18n(config, locale));
      const participantIds =
        recipientIds ?? (await filterRecipients(database, message.id, registry.listParticipantIds()));
      await registry.sendEvent(participantIds, { type: 'message.new', message });
    }
  }

  async function relayReadState({ participantId, messageId, upToMessageId }) {
    if (!registry.hasParticipant(participantId)) return;
    const unreadCount = await countUnreadMessages(database, participantId);
    await registry.sendEvent([participantId], {
      type: 'message.read',
      messageId,
      upToMessageId,
      unreadCount,
    });
  }

  /** Closes the sockets of `authSessionId`, or all of the participant's when it is undefined. */
  function closeSockets({ participantId, authSessionId }) {
    for (const connection of registry.listConnections(participantId)) {
      if (!authSessionId || connection.authSessionId === authSessionId) {
        connection.socket.close(SIGNED_OUT_CLOSE_CODE);
      }
    }
  }

  return { messagesDelivered: relayDeliveredMessages, messagesRead: relayReadState, signedOut: closeSockets };
}
