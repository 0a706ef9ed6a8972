import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeWebView } from './native-web-view';

const mockPostMessage = jest.fn();
const mockOnMount = jest.fn();

jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      useEffect(() => void mockOnMount(), []);
      return <View {...props} />;
    },
  };
});

beforeEach(() => jest.clearAllMocks());

function renderWebView(props = {}) {
  render(<NativeWebView html="<p></p>" title="Contract" onMessage={jest.fn()} {...props} />);
  return screen.getByLabelText('Contract');
}

test('a message from the page reaches onMessage as text', () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('postMessage reaches the page', () => {
  const ref = createRef();
  renderWebView({ ref });

  ref.current.postMessage('update');

  expect(mockPostMessage).toHaveBeenCalledWith('update');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('the view is recreated after %s', (eventName) => {
  fireEvent(renderWebView(), eventName);

  expect(mockOnMount).toHaveBeenCalledTimes(2);
});
