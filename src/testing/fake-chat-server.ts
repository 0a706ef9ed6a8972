import { CHAT_ID, createMessage } from './chat-factories';

const PAGE_SIZE = 3;

/** One chat with the server's sequencing rules. Events wait in `pendingEvents` until the test delivers them. */
export class FakeChatServer {
  changeSequence = 0;
  pendingEvents = [];
  private messages = [];

  listMessages() {
    return this.messages.map((message) => this.serializeMessage(message));
  }

  sendMessage(fields = {}) {
    const firstMessage = this.messages.find((message) => message.clientKey === fields.clientKey);
    if (firstMessage) return this.serializeMessage(firstMessage);

    const message = createMessage(++this.changeSequence, fields);
    this.messages.push(message);
    this.pendingEvents.push(['message.new', this.serializeMessage(message)]);
    return this.serializeMessage(message);
  }

  changeMessage(index, eventType, changes) {
    const message = this.messages[index % this.messages.length];
    if (message.deleted) return;
    Object.assign(message, changes, { changeSequence: ++this.changeSequence });
    this.pendingEvents.push([eventType, this.serializeMessage(message)]);
  }

  getMessageId(index) {
    return this.messages[index % this.messages.length].id;
  }

  getPage({ before = Infinity }) {
    const olderMessages = this.listMessages().filter((message) => message.sequence < Number(before));
    const results = olderMessages.slice(-PAGE_SIZE);
    return {
      results,
      hasOlder: olderMessages.length > PAGE_SIZE,
      hasNewer: false,
      changeSequence: this.changeSequence,
    };
  }

  getChanges({ after }) {
    const results = this.listMessages().filter((message) => message.changeSequence > Number(after));
    return { results, requiresReload: false, changeSequence: this.changeSequence };
  }

  private serializeMessage({ replyToId, ...message }) {
    const repliedMessage = this.messages.find(({ id }) => id === replyToId);
    return { ...message, chatId: CHAT_ID, replyTo: repliedMessage ? { ...repliedMessage } : null };
  }
}
