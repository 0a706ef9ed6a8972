import { StyleSheet } from 'react-native';

export const createIconTileStyles = () =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
  });
