import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getAppLanguage, getDeviceTimeZone } from '@/infrastructure/i18n/i18n';
import { selectIsConnected } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

import { useCurrentUser } from './use-current-user.hook';
import { useUpdateProfileMutation } from './users.service';

/** Keeps the account's language and time zone equal to this phone's, so that e-mails and pushes follow them. */
export function useLocaleSync(): void {
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const isConnected = useAppSelector(selectIsConnected);
  const { i18n } = useTranslation();
  const [calendar] = useCalendars();

  // It ignores changes of `user`, or two phones with different settings would overwrite each other in a loop.
  const sendLocale = useEffectEvent(() => {
    const [language, timeZone] = [getAppLanguage(), getDeviceTimeZone()];
    // Separate requests, because the server refuses a time zone that it does not know.
    if (language !== user.language) void updateProfile({ language });
    if (timeZone !== user.timeZone) void updateProfile({ timeZone });
  });

  useEffect(() => {
    if (isConnected) sendLocale();
  }, [isConnected, i18n.language, calendar.timeZone]);
}
