import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Checkbox } from '@/components/checkbox/checkbox';
import { Notice } from '@/components/notice/notice';
import { ScreenFooter } from '@/components/screen/screen';
import { Touchable } from '@/components/touchable/touchable';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { DocumentDetail, SigningTurn } from '@/infrastructure/api/generated/schema';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createConsentFooterStyles } from './consent-footer.styles';
import { useSigningRestriction } from '../../hooks/use-signing-restriction.hook';
import { selectSavedSignature, signatureChanged } from '../../services/saved-signature.slice';
import { ConsentSheet } from '../consent-sheet/consent-sheet';
import { SignatureInput } from '../signature-input/signature-input';

// With large text, the consent scrolls within this share of the screen and leaves room for the pages.
const MAX_HEIGHT_FRACTION = 0.4;

interface ConsentFooterProps {
  document: DocumentDetail;
  turn: SigningTurn;
  hasRendered: boolean;
  isRequestingCode: boolean;
  onRequestCode: () => void;
  onDecline: () => void;
}

export function ConsentFooter({
  document,
  turn,
  hasRendered,
  isRequestingCode,
  onRequestCode,
  onDecline,
}: ConsentFooterProps) {
  const styles = useThemedStyles(createConsentFooterStyles);
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const signature = useAppSelector(selectSavedSignature);
  const restriction = useSigningRestriction(document);
  const [hasAgreed, setHasAgreed] = useState(false);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const lacksPrintedName = turn.needsPrintedName && !signature.printedName;

  return (
    <ScreenFooter
      primaryAction={
        <Button
          label={t(turn.codeSentAt ? 'documents.review.enterCode' : 'documents.review.sendCode')}
          isDisabled={!hasAgreed || lacksPrintedName || restriction !== undefined}
          isLoading={isRequestingCode}
          onPress={onRequestCode}
        />
      }
    >
      {restriction ? (
        <Notice {...restriction} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ maxHeight: windowHeight * MAX_HEIGHT_FRACTION }}
        >
          <SignatureInput
            name={user.displayName}
            needsPrintedName={turn.needsPrintedName}
            value={signature}
            onChange={(value) => dispatch(signatureChanged(value))}
          />
          <Checkbox
            label={t('documents.review.agree')}
            isChecked={hasAgreed}
            isDisabled={!hasRendered}
            onChange={setHasAgreed}
          />
          <Touchable onPress={() => setIsExplanationOpen(true)} style={styles.explanation}>
            <AppText variant="secondary" color="mutedText">
              {t(hasRendered ? 'documents.consent.summary' : 'documents.review.waitingForPages')}{' '}
              <AppText variant="secondary" weight="semibold" color="primary">
                {t('documents.review.learnMore')}
              </AppText>
            </AppText>
          </Touchable>
        </ScrollView>
      )}
      <ConsentSheet
        senderEmail={document.senderEmail}
        isOpen={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
        onDecline={onDecline}
      />
    </ScreenFooter>
  );
}
