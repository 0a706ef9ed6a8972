import dayjs from 'dayjs';

import { type Account, MAYA } from './account';
import { createClient, createDeal, createTask } from './crm';
import { sendDocument } from './documents';

const getDateAfter = (dayCount: number) => dayjs().add(dayCount, 'day').format('YYYY-MM-DD');

/** Gives Ana clients, deals and tasks. Maya's client and deal have a chat and a document. */
export async function createSampleCrm(ana: Account, maya: Account) {
  const notes = 'Prefers deliveries before 8. Renewal each January.';
  const client = await createClient(ana, { company: MAYA.company, email: MAYA.email, phone: '+1 202 555 0143', notes });
  await ana.request('POST', `/clients/${client.id}/link`);
  const nina = await createClient(ana, { name: 'Nina Petrova', company: 'Harbor Café' });
  const daniel = await createClient(ana, { name: 'Daniel Reyes', company: 'Reyes Catering' });
  const jose = await createClient(ana, { name: 'José Peña', company: 'Peña, Hijos y Cía' });
  await createClient(ana, { name: 'Tom Becker', email: 'tom@becker.example' });
  await createClient(ana, { name: 'Zoë Müller', company: 'Müller Bäckerei' });

  for (const [title, { id }, amountMinor, currency, stage, dueDate] of [
    ['Wedding season catering', daniel, 315_000, 'USD', 'new', null],
    ['Decaf for the bakery', jose, 64_000, 'EUR', 'new', getDateAfter(30)],
    ['Cold brew on tap', nina, 189_000, 'USD', 'qualified', getDateAfter(9)],
    ['Barista training', jose, 240_000, 'EUR', 'proposal', getDateAfter(18)],
    ['Two espresso machines', nina, 420_000, 'USD', 'proposal', getDateAfter(-2)],
    ['Office subscription', daniel, 74_000, 'USD', 'won', null],
  ]) {
    await createDeal(ana, { title, clientId: id, amountMinor, currency, stage, dueDate });
  }
  const deal = await createDeal(ana, {
    clientId: client.id,
    stage: 'proposal',
    dueDate: getDateAfter(1),
    notes: '40 kg a month for both lobbies, at last year’s price.',
  });
  const chatId = await ana.openChatWith(maya);
  await ana.request('PUT', `/deals/${deal.id}/chats/${chatId}`);
  await ana.request('PUT', `/deals/${deal.id}/documents/${(await sendDocument(ana, { signers: [maya] })).id}`);

  await createTask(ana, 'Chase the machine quote', -26, { clientId: nina.id });
  await createTask(ana, 'Confirm February volumes', 1, { dealId: deal.id });
  await createTask(ana, 'Send tasting samples', 30, { clientId: jose.id });
  await createTask(ana, 'Renew the food safety certificate', 200);
  const completedTask = await createTask(ana, 'Send the January invoice', -50, { clientId: daniel.id });
  await ana.request('PATCH', `/tasks/${completedTask.id}`, { done: true });
}
