import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { Icon, type IconName } from '@/components/icon/icon';
import { useToast } from '@/components/toast/toast-provider';
import { Touchable } from '@/components/touchable/touchable';
import { useOpenDirectChatMutation } from '@/domains/chats/chats.service';
import type { Client } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createClientDetailStyles } from './client-detail.styles';
import { InviteSheet } from './invite-sheet';
import { createDialUrl, createMailUrl } from '../../contact-urls';
import { useLinkClientByEmailMutation } from '../../services/clients.service';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isLoading, onPress }: ActionTileProps) {
  const styles = useThemedStyles(createClientDetailStyles);
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} aria-busy={isLoading} onPress={() => onPress()} style={styles.tile}>
      {isLoading ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name={icon} size={21} />}
      <AppText
        variant="caption"
        weight="semibold"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function ClientActions({ client }: { client: Client }) {
  const styles = useThemedStyles(createClientDetailStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [linkClientByEmail] = useLinkClientByEmailMutation();
  const [openDirectChat] = useOpenDirectChatMutation();
  const [isInviting, setIsInviting] = useState(false);
  const missingFieldSheet = useSheet<'email' | 'phone'>();
  const { linkedUser, email, phone } = client;

  const chatAction = useAsyncAction(async () => {
    if (!linkedUser && !email) return missingFieldSheet.open('email');
    const user = linkedUser ?? (await linkClientByEmail(client.id).unwrap()).user;
    if (!user) return setIsInviting(true);
    const chat = await openDirectChat({ userId: user.id }).unwrap();
    navigation.push('Conversation', { chatId: chat.id });
  }, toast.showError);

  function openContactUrl(field: 'email' | 'phone', url: string) {
    if (!client[field]) return missingFieldSheet.open(field);
    Linking.openURL(url).catch(() => toast.showError(t(`crm.clients.noApp.${field}`)));
  }

  function requestSignature() {
    if (!linkedUser && !email) return missingFieldSheet.open('email');
    navigation.push('NewDocument', linkedUser ? { signerUserId: linkedUser.id } : { signerEmail: email });
  }

  const missingField = missingFieldSheet.item ?? 'email';
  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon="chatbubble"
          label={t('crm.clients.chat')}
          isLoading={chatAction.isRunning}
          onPress={chatAction.run}
        />
        <ActionTile
          icon="call"
          label={t('crm.clients.call')}
          onPress={() => openContactUrl('phone', createDialUrl(phone))}
        />
        <ActionTile
          icon="mail"
          label={t('crm.clients.email')}
          onPress={() => openContactUrl('email', createMailUrl(email))}
        />
        <ActionTile icon="create" label={t('crm.clients.getSigned')} onPress={requestSignature} />
      </View>
      <InviteSheet client={client} isOpen={isInviting} onClose={() => setIsInviting(false)} />
      <ConfirmSheet
        isOpen={missingFieldSheet.isOpen}
        onClose={missingFieldSheet.close}
        isDestructive={false}
        title={t(`crm.clients.missing.${missingField}Title`)}
        description={t(`crm.clients.missing.${missingField}Description`, { name: client.name })}
        confirmLabel={t('crm.clients.edit')}
        onConfirm={() => navigation.push('ClientEditor', { clientId: client.id })}
      />
    </>
  );
}
