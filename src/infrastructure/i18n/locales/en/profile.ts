export const profile = {
  title: 'Profile',
  subtitle: 'Your account and settings',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutDescription: 'Your chats and documents stay in your account, and are removed from this phone.',
  signOutWithUnsent_one: '1 message hasn’t been sent yet. It will be lost if you sign out.',
  signOutWithUnsent_other: '{{count}} messages haven’t been sent yet. They will be lost if you sign out.',
};

export const profileErrors = {};
