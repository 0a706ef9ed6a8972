export const notifications = {
  title: 'Notifications',
};

export const notificationsErrors = {};
