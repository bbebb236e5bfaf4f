import { screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/contexts/platformAdapters';

/** Loads nothing. A test reports page events by calling the props from `getWebViewProps`. */
export function TestWebView(props: WebViewProps) {
  const [goBackCount, setGoBackCount] = useState(0);
  useImperativeHandle(props.ref, () => ({
    goBack: () => setGoBackCount(count => count + 1),
  }));
  return <View testID="web-view" {...{ webViewProps: props, goBackCount }} />;
}

export function getWebViewProps(): WebViewProps {
  return screen.getByTestId('web-view').props.webViewProps;
}

export function getWebViewGoBackCount(): number {
  return screen.getByTestId('web-view').props.goBackCount;
}
