import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createMessageAttachmentStyles } from './message-attachment.styles';

export function RequestSignatureButton({ attachmentId, chatId }: { attachmentId: string; chatId: string }) {
  const styles = useThemedStyles(createMessageAttachmentStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="secondary"
      isCompact
      icon="create-outline"
      label={t('chats.message.requestSignature')}
      onPress={() => navigation.navigate('NewDocument', { attachmentId, chatId })}
      style={styles.button}
    />
  );
}
