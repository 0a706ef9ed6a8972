import { StyleSheet } from 'react-native';

export const createTouchableStyles = () =>
  StyleSheet.create({
    pressed: { opacity: 0.6 },
  });
