import { auth, authErrors } from './auth';
import { chats, chatsErrors } from './chats';
import { contacts } from './contacts';
import { crm, crmErrors } from './crm';
import { documents, documentsErrors } from './documents';
import { identifiers, identifiersErrors } from './identifiers';
import { market, marketErrors } from './market';
import { moderation, moderationErrors } from './moderation';
import { money } from './money';
import { notifications } from './notifications';
import { orders, ordersErrors } from './orders';
import { pdf, pdfErrors } from './pdf';
import { privacy } from './privacy';
import { profile } from './profile';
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
    ...crmErrors,
    ...documentsErrors,
    ...identifiersErrors,
    ...marketErrors,
    ...moderationErrors,
    ...ordersErrors,
    ...pdfErrors,
    ...searchErrors,
  },
};
