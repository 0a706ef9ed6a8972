import { StyleSheet } from 'react-native';

export const createProfileSetupScreenStyles = () =>
  StyleSheet.create({
    signOutButton: { alignSelf: 'flex-end', paddingHorizontal: 0 },
  });
