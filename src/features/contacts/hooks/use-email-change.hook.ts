import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast/toast-provider';
import type { EmailAuthorizationRequest } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import type { EmailChange } from '@/navigation/routes/identifiers.routes';

import {
  useAddEmailMutation,
  useMakeEmailPrimaryMutation,
  useRemoveIdentifierMutation,
} from '../services/identifiers.service';

/** Returns the function that applies `change` and opens the screen that follows it. */
export function useEmailChange(change: EmailChange): (authorization: EmailAuthorizationRequest) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [addEmail] = useAddEmailMutation();
  const [removeIdentifier] = useRemoveIdentifierMutation();
  const [makeEmailPrimary] = useMakeEmailPrimaryMutation();

  return async (authorization) => {
    if (change.action === 'add') {
      const { email, isDiscoverable } = change;
      const identifier = await addEmail({ email, isDiscoverable, authorization }).unwrap();
      navigation.popTo('Identifiers');
      navigation.navigate('VerifyIdentifier', { identifier });
      return;
    }

    const request = { identifierId: change.identifierId, authorization };
    if (change.action === 'remove') {
      await removeIdentifier(request).unwrap();
      toast.showSuccess(t('identifiers.removed', { value: change.email }));
    } else {
      await makeEmailPrimary(request).unwrap();
      toast.showSuccess(t('identifiers.primaryChanged', { value: change.email }));
    }
    navigation.popTo('Identifiers');
  };
}
