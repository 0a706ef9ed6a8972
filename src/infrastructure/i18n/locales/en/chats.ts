export const chats = {
  newChat: 'New chat',
  list: {
    title: 'Chats',
    subtitle: 'Messages with colleagues and clients',
    unreadMessages_one: '1 unread message',
    unreadMessages_other: '{{count}} unread messages',
    search: 'Search messages',
    emptyTitle: 'No conversations yet',
    emptyDescription: 'Find a colleague or client by e-mail, or from your contacts.',
    startChat: 'Start chat',
  },
};

export const chatsErrors = {
  chat_with_self: 'That’s your own address.',
};
