import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/code-form/code-form';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { StepHeading } from '@/components/step-heading/step-heading';
import { CodeDescription } from '@/domains/contacts/components/code-description/code-description';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import type { ScreenProps } from '@/navigation/route-params';

import { SecondaryEmailChoice } from '../components/secondary-email-choice/secondary-email-choice';
import { signIn, useRequestSignInCodeMutation } from '../services/auth.service';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email, challengeId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [secondaryEmailCode, setSecondaryEmailCode] = useState<string>();

  async function resendCode() {
    navigation.setParams(await requestSignInCode({ email, previousChallengeId: challengeId }).unwrap());
  }

  async function submitCode(code: string) {
    try {
      await dispatch(signIn({ email, challengeId, code }));
    } catch (error) {
      if (!hasErrorCode(error, 'secondary_email')) throw error;
      setSecondaryEmailCode(code);
    }
  }

  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView>
        {secondaryEmailCode ? (
          <SecondaryEmailChoice
            email={email}
            onUsePrimaryEmail={navigation.goBack}
            onStartNewAccount={() =>
              dispatch(signIn({ email, challengeId, code: secondaryEmailCode, startsNewAccount: true }))
            }
          />
        ) : (
          <>
            <StepHeading
              illustration={<IconTile icon="mail-unread" size={64} />}
              title={t('auth.codeTitle')}
              description={<CodeDescription destination={email} />}
            />
            <CodeForm
              submitLabel={t('common.continue')}
              submitsAutomatically
              onSubmit={submitCode}
              onResend={resendCode}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
