import { StyleSheet } from 'react-native';

export const createZoomableImageStyles = () =>
  StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    content: { flex: 1 },
  });
