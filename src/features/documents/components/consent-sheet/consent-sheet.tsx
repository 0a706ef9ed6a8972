import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import type { SignDocumentRequest } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createConsentSheetStyles } from './consent-sheet.styles';

/** The version of the texts under `documents.consent`. */
export const CONSENT_VERSION: SignDocumentRequest['consentVersion'] = '1';

const TOPICS = [
  { key: 'meaning', icon: 'create' },
  { key: 'evidence', icon: 'eye' },
  { key: 'paper', icon: 'hand-left' },
  { key: 'copy', icon: 'ribbon' },
] as const;

interface ConsentSheetProps {
  senderEmail: string;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the sheet has closed. */
  onDecline: () => void;
}

export function ConsentSheet({ senderEmail, isOpen, onClose, onDecline }: ConsentSheetProps) {
  const styles = useThemedStyles(createConsentSheetStyles);
  const { t } = useTranslation();
  const hasChosenDeclineRef = useRef(false);

  function chooseDecline() {
    hasChosenDeclineRef.current = true;
    onClose();
  }

  function handleHidden() {
    if (hasChosenDeclineRef.current) onDecline();
    hasChosenDeclineRef.current = false;
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('documents.consent.title')} onClose={onClose} onHidden={handleHidden}>
      {TOPICS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.topic}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText weight="semibold">{t(`documents.consent.${key}.title`)}</AppText>
            <AppText variant="secondary" color="mutedText">
              {t(`documents.consent.${key}.description`, { senderEmail })}
            </AppText>
          </View>
        </View>
      ))}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      <Button variant="text" isCompact label={t('documents.decline.confirm')} onPress={chooseDecline} />
    </BottomSheet>
  );
}
