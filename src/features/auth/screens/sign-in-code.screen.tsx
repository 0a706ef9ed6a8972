import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/code-form/code-form';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import type { ScreenProps } from '@/navigation/route-params';

import { AuthHeading } from '../components/auth-heading/auth-heading';
import { signIn, useRequestSignInCodeMutation } from '../services/auth.service';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email, challengeId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  async function resendCode() {
    navigation.setParams(await requestSignInCode({ email, previousChallengeId: challengeId }).unwrap());
  }

  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView>
        <AuthHeading
          illustration={<IconTile icon="mail-unread" size={64} />}
          title={t('auth.codeTitle')}
          description={t('codeForm.description', { destination: email })}
        />
        <CodeForm
          submitLabel={t('common.continue')}
          submitsAutomatically
          onSubmit={(code) => dispatch(signIn({ email, challengeId, code }))}
          onResend={resendCode}
        />
      </ScreenScrollView>
    </Screen>
  );
}
