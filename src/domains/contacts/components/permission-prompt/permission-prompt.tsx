import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Card } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Notice } from '@/components/notice/notice';
import { useToast } from '@/components/toast/toast-provider';
import { useAppServices } from '@/infrastructure/app-services';
import type { AddressBookPermission } from '@/infrastructure/device/address-book/address-book.types';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createPermissionPromptStyles } from './permission-prompt.styles';

const CARD_APPEARANCES = {
  undetermined: { icon: 'book', tone: 'primary', buttonVariant: 'primary' },
  denied: { icon: 'eye-off', tone: 'neutral', buttonVariant: 'secondary' },
  blocked: { icon: 'lock-closed', tone: 'warning', buttonVariant: 'secondary' },
} as const;

interface PermissionPromptProps {
  permission: AddressBookPermission | undefined;
  onPermissionChange: () => void;
}

/** Explains what access to the address book is for, and offers the step that widens it. */
export function PermissionPrompt({ permission, onPermissionChange }: PermissionPromptProps) {
  const styles = useThemedStyles(createPermissionPromptStyles);
  const { t } = useTranslation();
  const { addressBook } = useAppServices().device;
  const toast = useToast();

  const accessRequest = useAsyncAction(async () => {
    if (permission === 'blocked') await addressBook.openSettings();
    else if (permission === 'limited') await addressBook.extendAccess();
    else await addressBook.requestPermission();
    onPermissionChange();
  }, toast.showError);

  if (permission === undefined || permission === 'granted') return null;
  const description = t(`contacts.permission.${permission}.description`);
  const actionLabel = t(`contacts.permission.${permission}.action`);

  if (permission === 'limited') {
    return (
      <View style={styles.container}>
        <Notice
          icon="people-outline"
          message={description}
          action={{ label: actionLabel, onPress: accessRequest.run }}
        />
      </View>
    );
  }

  const { icon, tone, buttonVariant } = CARD_APPEARANCES[permission];
  return (
    <View style={styles.container}>
      <Card>
        <View style={styles.titleRow}>
          <IconTile icon={icon} tone={tone} />
          <AppText role="heading" variant="title" style={styles.title}>
            {t(`contacts.permission.${permission}.title`)}
          </AppText>
        </View>
        <AppText color="mutedText">{description}</AppText>
        <Button
          label={actionLabel}
          variant={buttonVariant}
          isCompact
          isLoading={accessRequest.isRunning}
          onPress={accessRequest.run}
        />
      </Card>
    </View>
  );
}
