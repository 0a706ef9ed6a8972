import { act, fireEvent, screen } from '@testing-library/react-native';

import { api } from '@/infrastructure/api/api';
import { createTask } from '@/testing/crm-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createFakeNotifications } from '@/testing/fake-notifications';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { TaskEditorScreen } from './task-editor.screen';

/** Returns a function that changes the task on the server and makes the editor fetch it again. */
async function openEditor() {
  let task = createTask();
  installFakeApi({ 'GET /tasks/call': () => task });
  const app = await createSignedInApp({ device: createFakeDevice({ notifications: createFakeNotifications() }) });
  renderScreen(TaskEditorScreen, app, { taskId: 'call' });
  await screen.findByDisplayValue('Call');

  return (changes) => {
    task = createTask(changes);
    return act(async () => app.store.dispatch(api.util.invalidateTags(['Task'])));
  };
}

test('an unedited form shows the task as it was last fetched', async () => {
  const changeTask = await openEditor();

  await changeTask({ title: 'Visit' });

  expect(await screen.findByDisplayValue('Visit')).toBeOnTheScreen();
});

test('typed text stays when the task changes on the server', async () => {
  const changeTask = await openEditor();
  await act(async () => fireEvent.changeText(screen.getByDisplayValue('Call'), 'Call Maya'));

  await changeTask({ title: 'Visit', done: true });

  await screen.findByRole('button', { name: 'Reopen' });
  expect(screen.getByDisplayValue('Call Maya')).toBeOnTheScreen();
});
