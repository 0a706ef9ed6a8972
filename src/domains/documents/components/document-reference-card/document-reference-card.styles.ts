import { StyleSheet } from 'react-native';

import type { Theme } from '@/styles/theme';

export const createDocumentReferenceCardStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: { width: 284, maxWidth: '100%', borderRadius: radius.bubble, backgroundColor: colors.surface },
    summary: { gap: spacing.md, padding: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    subtitle: { marginBottom: spacing.xs },
    button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  });
