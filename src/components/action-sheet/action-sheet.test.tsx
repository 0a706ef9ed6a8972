import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { ActionSheet } from './action-sheet';

test('runs the chosen action once, after the sheet has closed', async () => {
  const openSheetCounts = [];
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const onPress = () => openSheetCounts.push(screen.queryAllByText('Photos').length);
    return <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} actions={[{ label: 'Photos', onPress }]} />;
  }
  installFakeApi({});
  renderScreen(Menu, await createSignedInApp());

  fireEvent.press(screen.getByText('Photos'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(openSheetCounts).toEqual([0]);
});
