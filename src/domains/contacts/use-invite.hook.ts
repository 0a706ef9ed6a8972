import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast/toast-provider';
import { useAppServices } from '@/infrastructure/app-services';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';

/** Returns a function that opens the system's share sheet with a link to the server's get-the-app page. */
export function useInvite(): () => void {
  const { t } = useTranslation();
  const { apiUrl, device } = useAppServices();
  const toast = useToast();

  const sharing = useAsyncAction(
    () => device.files.shareText(t('contacts.inviteMessage', { link: `${apiUrl}/app` })),
    toast.showError,
  );
  return sharing.run;
}
