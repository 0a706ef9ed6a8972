import type { Page } from '@playwright/test';

import { type Account, DANIEL, LUCA, NINA, TOM } from './support/account';
import { attachFile, createGroup, goOffline, sendText } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { closeSheet, getButton, getField, getText, longPress, openTab, pressButton } from './support/page-actions';
import { captureRequestStates, failRequests } from './support/request-states';
import { createPdfFile, createPhotoFile } from './support/sample-files';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

/** The name of a button to press, or any other action. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

const MAYA_ROW = /^Maya Okafor/;
const GROUP_ROW = /^Harbor Café team/;

const fillField = (name: string, text: string) => (page: Page) => getField(page, name).fill(text);
const searchChats = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);
const checkRow = (name: RegExp) => (page: Page) => page.getByRole('checkbox', { name }).click();
const openMessageMenu = (page: Page) => longPress(getText(page, 'Yes, at 18.50 a bag.').first());

async function runSteps(page: Page, steps: Step[]) {
  for (const step of steps) await (typeof step === 'function' ? step(page) : pressButton(page, step));
  return page;
}

/** Captures each screen after its steps, which start from the previous screen. */
async function captureScreens(page: Page, stepsByName: Record<string, Step[]>) {
  for (const [name, steps] of Object.entries(stepsByName)) {
    await captureScreen(await runSteps(page, steps), `chats-${name}`);
  }
}

async function writeConversation(ana: Account, maya: Account, chatId: string) {
  const [question, mistake] = await maya.sendMessages(chatId, 'Can you do 40 bags a month from February?', 'Oops');
  await maya.request('DELETE', `/messages/${mistake.id}`);
  const [answer] = await ana.sendMessages(chatId, { text: 'Yes, at 18.50 a bag.', replyToId: question.id });
  for (const reader of [ana, maya])
    await reader.request('POST', `/chats/${chatId}/read`, { sequence: answer.sequence });
  const { name, buffer } = createPdfFile('Supply agreement', 4);
  const agreement = { text: 'Here’s the agreement.', attachmentId: (await maya.upload(name, buffer)).id };
  await maya.sendMessages(chatId, 'Great. Questions go to billing@northwind.example or +1 202 555 0143.', agreement);
}

async function sendFile(sender: Account, chatId: string, fileName: string) {
  await sender.sendMessages(chatId, { attachmentId: (await sender.upload(fileName, Buffer.alloc(48_000))).id });
}

async function writeGroup(ana: Account, tom: Account, nina: Account) {
  const groupId = await createGroup(ana, tom);
  for (const fileName of ['Rota.xlsx', 'Spring menu.docx', 'Stock.csv']) await sendFile(tom, groupId, fileName);
  await ana.request('POST', `/chats/${groupId}/members`, { userIds: [nina.id] });
  const photo = await nina.upload('cup.png', createPhotoFile('sienna').buffer, 'photo');
  await nina.sendMessages(groupId, { text: 'This is the roast we want', attachmentId: photo.id }, 'تمام، شكرا جزيلا');
  const [lastMessage] = await tom.sendMessages(groupId, 'Delivery at 7 works for us');
  await ana.request('POST', `/chats/${groupId}/read`, { sequence: lastMessage.sequence - 1 });
}

test.beforeEach(async ({ createAccount, ana, maya, chatId }) => {
  const [tom, nina, luca] = await Promise.all([TOM, NINA, LUCA].map(createAccount));
  const tomChatId = await ana.openChatWith(tom);
  await sendFile(tom, tomChatId, 'invoice-42.xlsx');
  await ana.request('PUT', `/chats/${tomChatId}/mute`, { isMuted: true });
  await ana.sendMessages(await ana.openChatWith(nina), 'Sending the samples today');
  await ana.openChatWith(luca);
  await writeGroup(ana, tom, nina);
  await writeConversation(ana, maya, chatId);
});

test('a direct chat', async ({ openApp, ana }) => {
  await captureScreens(await openApp(ana), {
    'conversation-empty': [/^Luca Ferri/],
    'composer-too-long': [fillField('Message', 'About the March price list. '.repeat(145))],
    list: [fillField('Message', 'About the March price list'), 'Back'],
    conversation: [MAYA_ROW],
    info: ['Chat info'],
    'message-menu': ['Back', openMessageMenu],
    forward: ['Forward', checkRow(/Tom Becker/)],
    'forward-failed': [(page) => failRequests(page, /\/forward$/), /^Forward/],
    'forward-nothing-found': [searchChats('Omar')],
    'delete-message': ['Back', openMessageMenu, 'Delete'],
    'composer-edit': [closeSheet, openMessageMenu, 'Edit'],
    'composer-reply': ['Cancel', openMessageMenu, 'Reply'],
    'conversation-offline': ['Cancel', goOffline, (page) => sendText(page, 'Reading it on the train now')],
    'attachment-caption': [(page) => attachFile(page, createPhotoFile())],
    'attachment-queued': ['Send'],
    'list-cached': ['Back'],
  });
});

test('quick replies', async ({ openApp, ana }) => {
  await captureScreens(await openApp(ana), {
    'attach-menu': [MAYA_ROW, 'Attach'],
    'quick-replies-empty': ['Quick replies'],
    'quick-reply-invalid': ['New quick reply', 'Save'],
    'quick-replies': [fillField('Text', 'Thanks, received. We ship within two days.'), 'Save'],
    'quick-reply-failed': [/^Edit “Thanks/, (page) => failRequests(page, /\/quick-replies\//), 'Save'],
  });
});

test('a group', async ({ openApp, ana }) => {
  await captureScreens(await openApp(ana), {
    group: [GROUP_ROW],
    'photo-error': [(page) => failRequests(page, /\/content$/), 'Photo'],
    photo: [(page) => page.unrouteAll(), 'Retry'],
    'group-info': ['Back', 'Chat info'],
    files: ['See all'],
    'add-members': ['Back', 'Add people', checkRow(MAYA_ROW)],
    'add-members-failed': [(page) => failRequests(page, /\/members$/), /^Add 1/],
    'member-menu': ['Back', /^Tom Becker/],
    'leave-group': [closeSheet, 'Leave group'],
    'group-name-invalid': [closeSheet, 'Rename group', fillField('Group name', ''), 'Save'],
    'group-name-failed': [fillField('Group name', 'Suppliers'), (page) => failRequests(page, /\/title$/), 'Save'],
  });
});

test('a large group', async ({ openApp, createAccount, ana, maya }) => {
  const people = await Promise.all([DANIEL, LUCA, NINA, TOM].map(createAccount));
  const page = await openApp(ana, { path: `chats/${await createGroup(ana, maya, ...people)}` });
  await captureScreens(page, { 'group-members': ['Chat info', 'See all members'] });
});

test('a blocked person', async ({ openApp, ana, maya }) => {
  await ana.request('PUT', `/blocks/${maya.id}`);
  await captureScreens(await openApp(ana), { 'conversation-blocked': [MAYA_ROW] });
});

test('a deleted person', async ({ openApp, inbox, ana, maya, chatId }) => {
  await maya.request('POST', '/me/deletion/code');
  await maya.request('POST', '/me/deletion', { code: await inbox.waitForCode(maya.person.email) });
  const page = await openApp(ana, { path: `chats/${chatId}` });
  await getText(page, /^This person deleted their account/).waitFor();
  await captureScreen(page, 'chats-conversation-deleted-person');
});

test('a link to someone else’s chat', async ({ openApp, createAccount, ana, maya }) => {
  const page = await openApp(ana, { path: `chats/${await maya.openChatWith(await createAccount(DANIEL))}` });
  await getText(page, 'No longer available').waitFor();
  await captureScreen(page, 'chats-conversation-not-found');
});

test('a small phone in Spanish', async ({ openApp, ana, maya }) => {
  await maya.request('PUT', `/blocks/${ana.id}`);
  await captureScreens(await openApp(ana, SMALL_SPANISH_PHONE), {
    'list-small-es': [(page) => getButton(page, MAYA_ROW).waitFor()],
    'group-small-es': [GROUP_ROW],
    'group-info-small-es': [GROUP_ROW],
    'refused-small-es': ['Atrás', 'Atrás', MAYA_ROW, fillField('Mensaje', '¿Lo firmamos hoy?'), 'Enviar'],
  });
});

const REQUEST_SCREENS: { name: string; urlPattern: RegExp; previousSteps: Step[]; step: Step }[] = [
  { name: 'list', urlPattern: /\/chats\?category/, previousSteps: [], step: (page) => openTab(page, 'Groups') },
  { name: 'history', urlPattern: /\/messages\b/, previousSteps: [], step: MAYA_ROW },
  { name: 'group-info', urlPattern: /\/(members|files)\b/, previousSteps: [GROUP_ROW], step: 'Chat info' },
  { name: 'quick-replies', urlPattern: /\/quick-replies/, previousSteps: [MAYA_ROW, 'Attach'], step: 'Quick replies' },
  {
    name: 'forward',
    urlPattern: /\/search\/chats/,
    previousSteps: [MAYA_ROW, openMessageMenu, 'Forward'],
    step: searchChats('Tom'),
  },
];

for (const { name, urlPattern, previousSteps, step } of REQUEST_SCREENS) {
  test(`request states of chats-${name}`, ({ openApp, ana }) =>
    captureRequestStates(`chats-${name}`, {
      urlPattern,
      openPreviousScreen: async () =>
        runSteps(await openApp(ana), [(page) => getButton(page, MAYA_ROW).waitFor(), ...previousSteps]),
      openScreen: (page) => runSteps(page, [step]),
    }));
}
