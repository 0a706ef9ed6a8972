// A test mocks the `app-text` module with this one. A row is identified by its title, which renders whenever it does.
import { screen } from '@testing-library/react-native';
import { Children, Profiler } from 'react';

import { waitUntilIdle } from './fake-timers';

const { AppText: ActualAppText } = jest.requireActual('@/components/app-text/app-text');

const ROW_TITLE_PATTERN = /\bRow \d+/;
const renderedTitles = new Set();

export function AppText(props) {
  function recordRender() {
    const [title] = Children.toArray(props.children).join(' ').match(ROW_TITLE_PATTERN) ?? [];
    if (title) renderedTitles.add(title);
  }

  return (
    <Profiler id="AppText" onRender={recordRender}>
      <ActualAppText {...props} />
    </Profiler>
  );
}

export function createRowTitle(index) {
  return `Row ${index}`;
}

export function countMountedRows() {
  return screen.getAllByText(ROW_TITLE_PATTERN).length;
}

/** Resolves to the titles of the rows that React commits as a result of `action`. */
export async function profileRowRenders(action) {
  renderedTitles.clear();
  action();
  await waitUntilIdle();
  return [...renderedTitles];
}
