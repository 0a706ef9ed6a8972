import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './switch-row';

test('pressing the label toggles the switch', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Active" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Active'));

  expect(onChange.mock.calls).toEqual([[true]]);
});
