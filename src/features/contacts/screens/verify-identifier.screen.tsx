import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { playSuccessHaptic } from '@/infrastructure/device/haptics';
import type { ScreenProps } from '@/navigation/route-params';

import { CodeStep } from '../components/code-step/code-step';
import { formatIdentifier } from '../services/identifier-values';
import { useRequestIdentifierCodeMutation, useVerifyIdentifierMutation } from '../services/identifiers.service';

export function VerifyIdentifierScreen({ navigation, route }: ScreenProps<'VerifyIdentifier'>) {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const [requestIdentifierCode] = useRequestIdentifierCodeMutation();
  const [verifyIdentifier] = useVerifyIdentifierMutation();
  const value = formatIdentifier(identifier);

  async function submitCode(code: string) {
    await verifyIdentifier({ identifierId: identifier.id, code }).unwrap();
    playSuccessHaptic();
    toast.showSuccess(t('identifiers.verified', { value }));
    navigation.popTo('Identifiers');
  }

  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView>
        <CodeStep
          icon={identifier.type === 'email' ? 'mail-unread' : 'chatbox-ellipses'}
          title={t(`identifiers.verificationTitle.${identifier.type}`)}
          destination={value}
          submitLabel={t('common.confirm')}
          onSend={() => requestIdentifierCode(identifier.id).unwrap()}
          onSubmit={submitCode}
        />
      </ScreenScrollView>
    </Screen>
  );
}
