import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ContactPicker } from '@/domains/contacts/components/contact-picker/contact-picker';
import { ChatListScreen } from '@/features/chats/screens/chat-list.screen';
import { GroupMembersScreen } from '@/features/chats/screens/group-members.screen';
import { CrmScreen } from '@/features/crm/screens/crm.screen';
import { DocumentListScreen } from '@/features/documents/screens/document-list.screen';
import { MarketScreen } from '@/features/market/screens/market.screen';
import { OrderListScreen } from '@/features/orders/screens/order-list.screen';
import { MessageSearchScreen } from '@/features/search/screens/message-search.screen';
import { api } from '@/infrastructure/api/api';
import { createChat, createMessage } from '@/testing/chat-factories';
import { createClient, createDeal, createTask } from '@/testing/crm-factories';
import { createDocument } from '@/testing/document-factories';
import { createPage, installFakeApi } from '@/testing/fake-api';
import { waitUntilIdle } from '@/testing/fake-timers';
import { createListingSummary, createOrder } from '@/testing/market-factories';
import { createSignedInApp, createUser, renderScreen } from '@/testing/render-app';
import { countMountedRows, createRowTitle, profileRowRenders } from '@/testing/row-profiler';

jest.mock('@/components/app-text/app-text', () => require('@/testing/row-profiler'));

const ROW_COUNT = 500;
const MAX_MOUNTED_ROW_COUNT = 60;
const LIST_TAGS = ['Chat', 'ChatList', 'Client', 'Deal', 'Document', 'Listing', 'Order', 'Search', 'Task'];

function MultipleContactPicker() {
  const [users, setUsers] = useState([]);
  return <ContactPicker selectedUsers={users} onPickUser={(user) => setUsers([...users, user])} />;
}

function createDirectChat({ id, title }) {
  return createChat({ id, peer: createUser({ id, displayName: title }) });
}

function createSearchResult({ id, title }) {
  const textSegments = [{ text: 'invoice', isMatch: true }];
  return createMessage(1, { id, chat: createDirectChat({ id, title }), textSegments, file: null });
}

function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

const LISTS = {
  chats: { Screen: ChatListScreen, route: 'GET /chats', createItem: createDirectChat },
  'group members': {
    Screen: () => <GroupMembersScreen route={{ params: { chatId: 'group' } }} />,
    route: 'GET /chats/group/members',
    createItem: ({ id, title }) => ({ id, user: createUser({ id, displayName: title }) }),
  },
  'search results': {
    Screen: MessageSearchScreen,
    route: 'GET /search/messages',
    createItem: createSearchResult,
    openList: () => fireEvent.changeText(screen.getByLabelText('Search messages'), 'invoice'),
  },
  documents: { Screen: DocumentListScreen, route: 'GET /documents', createItem: createDocument },
  listings: { Screen: MarketScreen, route: 'GET /listings', createItem: createListingSummary },
  orders: { Screen: OrderListScreen, route: 'GET /orders', createItem: createOrder },
  clients: {
    Screen: CrmScreen,
    route: 'GET /clients',
    createItem: ({ id, title }) => createClient({ id, name: title }),
  },
  deals: { Screen: CrmScreen, route: 'GET /deals', createItem: createDeal, openList: () => selectTab('Deals') },
  tasks: { Screen: CrmScreen, route: 'GET /tasks', createItem: createTask, openList: () => selectTab('Tasks') },
  contacts: { Screen: MultipleContactPicker, route: 'GET /chats', createItem: createDirectChat },
};

async function renderList({ Screen, route, createItem, openList }) {
  const createRow = (index) => createItem({ id: `item-${index}`, title: createRowTitle(index) });
  const serverRows = Array.from({ length: ROW_COUNT }, (_value, index) => createRow(index));
  installFakeApi({
    'GET /chats/group': createChat({ id: 'group', type: 'group' }),
    'GET /currencies': [{ code: 'USD', minorDigitCount: 2 }],
    'GET /deals/stages': () => [{ stage: 'new', dealCount: serverRows.length, totals: [] }],
    [route]: () => createPage(serverRows),
  });
  const app = await createSignedInApp();
  renderScreen(Screen, app);
  await waitUntilIdle();
  openList?.();
  await waitUntilIdle();

  // A server event or a mutation reaches a list by invalidating its tag.
  const invalidateLists = () => act(() => void app.store.dispatch(api.util.invalidateTags(LIST_TAGS)));
  return { serverRows, createRow, invalidateLists };
}

describe.each(Object.entries(LISTS))('the list of %s', (_name, list) => {
  test('mounts only the rows near the viewport', async () => {
    await renderList(list);

    expect(countMountedRows()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('renders only the row that changes', async () => {
    const { serverRows, createRow, invalidateLists } = await renderList(list);
    serverRows[2] = { ...createRow(ROW_COUNT), id: serverRows[2].id };

    expect(await profileRowRenders(invalidateLists)).toEqual([createRowTitle(ROW_COUNT)]);
  });

  test('renders only the row that is inserted at the top', async () => {
    const { serverRows, createRow, invalidateLists } = await renderList(list);
    serverRows.unshift(createRow(ROW_COUNT));

    expect(await profileRowRenders(invalidateLists)).toEqual([createRowTitle(ROW_COUNT)]);
  });
});

test('selecting a contact renders only that row', async () => {
  await renderList(LISTS.contacts);
  const title = createRowTitle(2);

  expect(await profileRowRenders(() => fireEvent.press(screen.getByText(title)))).toEqual([title]);
});
