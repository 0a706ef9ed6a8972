import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { formatDay } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

import { memoizeRow } from './memoize-row';

const MS_PER_DAY = 86_400_000;

const DayRow = memoizeRow(function DayRow({ instant }) {
  return <Text>{formatDay(instant)}</Text>;
});

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T12:00:00'));
  await i18n.changeLanguage('en');
  render(<DayRow instant={Date.now()} />);
});

test('renders again after midnight', () => {
  act(() => jest.advanceTimersByTime(MS_PER_DAY));

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('renders again when the language changes', async () => {
  await act(() => i18n.changeLanguage('es'));

  expect(screen.getByText('Hoy')).toBeOnTheScreen();
});
