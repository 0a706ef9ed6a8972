import { StyleSheet } from 'react-native';

export const createContactListStyles = () => StyleSheet.create({ list: { flex: 1 } });
