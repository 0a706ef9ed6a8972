import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeDevice } from '@/testing/fake-device';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DateTimeField } from './date-time-field';

test('opening the picker fills an empty field only on iOS, whose calendar has no confirm button', async () => {
  const onChange = jest.fn();
  const app = await createSignedInApp({ device: createFakeDevice({ DateTimePicker: () => null }) });
  renderScreen(() => <DateTimeField mode="date" label="Due date" value={null} onChange={onChange} />, app);

  fireEvent.press(screen.getByRole('button', { name: 'Due date: No date' }));

  expect(onChange).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
