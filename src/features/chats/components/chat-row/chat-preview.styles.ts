import { StyleSheet } from 'react-native';

export const createChatPreviewStyles = () =>
  StyleSheet.create({
    preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    text: { flex: 1 },
  });
