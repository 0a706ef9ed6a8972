import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useTheme } from '@/styles/theme.context';

/** Says where a code was sent, with the address or number in bold. Render it inside a text, whose size it inherits. */
export function CodeDescription({ destination }: { destination: string }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const [prefix, suffix] = t('codeForm.description', { destination }).split(destination);

  return (
    <>
      {prefix}
      <Text style={{ color: colors.text, fontFamily: fonts.semibold }}>{destination}</Text>
      {suffix}
    </>
  );
}
