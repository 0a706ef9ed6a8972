import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { Icon } from '@/components/icon/icon';
import { avatarColors } from '@/styles/palette';
import { useThemedStyles } from '@/styles/theme.context';

import { createAvatarStyles } from './avatar.styles';

interface AvatarProps {
  /** Chooses the background colour. */
  id: string;
  /** An empty name shows a silhouette. */
  name: string;
  imagePath?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function getAvatarColor(id: string): string | undefined {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ id, name, imagePath, size = 44 }: AvatarProps) {
  const styles = useThemedStyles(createAvatarStyles);
  const initials = getInitials(name);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(id) }]}>
      {initials ? (
        <AppText
          weight="semibold"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="onFill" />
      )}
      {imagePath ? <AuthorizedImage path={imagePath} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
