import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Checkbox } from '@/components/checkbox/checkbox';
import { Notice } from '@/components/notice/notice';
import { ScreenFooter } from '@/components/screen/screen';
import { Touchable } from '@/components/touchable/touchable';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createConsentFooterStyles } from './consent-footer.styles';
import { useSigningObstacle } from '../../hooks/use-signing-obstacle.hook';
import { ConsentSheet } from '../consent-sheet/consent-sheet';

interface ConsentFooterProps {
  document: DocumentDetail;
  hasRendered: boolean;
  isRequestingCode: boolean;
  onRequestCode: () => void;
  /** The signature, above the consent. */
  children?: ReactNode;
}

export function ConsentFooter({
  document,
  hasRendered,
  isRequestingCode,
  onRequestCode,
  children,
}: ConsentFooterProps) {
  const styles = useThemedStyles(createConsentFooterStyles);
  const { t } = useTranslation();
  const obstacle = useSigningObstacle(document);
  const [hasAgreed, setHasAgreed] = useState(false);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <ScreenFooter
      primaryAction={
        <Button
          label={t(document.turn?.codeSentAt ? 'documents.review.enterCode' : 'documents.review.sendCode')}
          isDisabled={!hasAgreed || obstacle !== undefined}
          isLoading={isRequestingCode}
          onPress={onRequestCode}
        />
      }
    >
      {obstacle ? (
        <Notice {...obstacle} />
      ) : (
        <View>
          {children}
          <Checkbox
            label={t('documents.review.agree')}
            isChecked={hasAgreed}
            isDisabled={!hasRendered}
            onChange={setHasAgreed}
          />
          <Touchable hitSlop={{ bottom: 8 }} onPress={() => setIsExplanationOpen(true)} style={styles.explanation}>
            <AppText variant="secondary" color="mutedText">
              {t(hasRendered ? 'documents.review.consentSummary' : 'documents.review.waitingForPages')}{' '}
              <AppText variant="secondary" weight="semibold" color="primary">
                {t('documents.review.learnMore')}
              </AppText>
            </AppText>
          </Touchable>
        </View>
      )}
      <ConsentSheet
        senderEmail={document.senderEmail}
        isOpen={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
      />
    </ScreenFooter>
  );
}
