import { StyleSheet } from 'react-native';

export const createInlineErrorStyles = () =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    text: { flex: 1 },
  });
