export const notifications = {
  title: 'Notifications',
  offline: 'You’re offline. Connect to change these.',
  noGateway: 'Alerts for messages, signing and orders aren’t available yet. Task reminders and e-mails still work.',
  footnote: 'These settings apply to all your phones. To silence one chat, mute it in its chat info.',
  sections: {
    categories: 'Notify me about',
    lockScreen: 'Lock screen',
  },
  settings: {
    messages: { title: 'Messages', subtitle: 'Direct chats and groups' },
    signing: { title: 'Signing', subtitle: 'Your turn, and the outcome' },
    orders: { title: 'Orders', subtitle: 'New orders and their progress' },
    tasks: { title: 'Tasks', subtitle: 'A reminder when one is due' },
    hideMessageText: { title: 'Hide message text', subtitle: 'Show only who wrote' },
    unreadEmail: { title: 'Unread chats', subtitle: 'One e-mail after 15 minutes, if we can’t notify your phone' },
  },
  preview: {
    label: 'Example',
    sender: 'Maya Okafor',
    text: 'Can you deliver on Friday?',
    hiddenText: 'New message',
  },
  permission: {
    title: 'Notifications are off on this phone',
    undetermined: {
      description: 'Turn them on to know when a client writes, signs or orders.',
      action: 'Turn on notifications',
    },
    denied: {
      description: 'Allow them for Handsel in your phone’s settings.',
      action: 'Open Settings',
    },
  },
};
