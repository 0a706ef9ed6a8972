import { auth, authErrors } from './auth';
import { chats, chatsErrors } from './chats';
import { contacts, contactsErrors } from './contacts';
import { crm, crmErrors } from './crm';
import { documents, documentsErrors } from './documents';
import { identifiers, identifiersErrors } from './identifiers';
import { market, marketErrors } from './market';
import { moderation, moderationErrors } from './moderation';
import { money } from './money';
import { notifications, notificationsErrors } from './notifications';
import { orders, ordersErrors } from './orders';
import { pdf, pdfErrors } from './pdf';
import { privacy, privacyErrors } from './privacy';
import { profile, profileErrors } from './profile';
import { search, searchErrors } from './search';
import { shared, sharedErrors } from './shared';

export const es = {
  ...shared,
  auth,
  chats,
  contacts,
  crm,
  documents,
  identifiers,
  market,
  moderation,
  money,
  notifications,
  orders,
  pdf,
  privacy,
  profile,
  search,
  errors: {
    ...sharedErrors,
    ...authErrors,
    ...chatsErrors,
    ...contactsErrors,
    ...crmErrors,
    ...documentsErrors,
    ...identifiersErrors,
    ...marketErrors,
    ...moderationErrors,
    ...notificationsErrors,
    ...ordersErrors,
    ...pdfErrors,
    ...privacyErrors,
    ...profileErrors,
    ...searchErrors,
  },
};
