import { Component, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { SystemBars } from 'react-native-edge-to-edge';
import { StartupErrorScreen } from './StartupErrorScreen';

interface State {
  failure: { error: unknown } | null;
}

/** An error boundary, so that it mounts and hides the launch screen even when `children` throw. */
export class PhoneRoot extends Component<PropsWithChildren, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  componentDidMount() {
    BootSplash.hide({ fade: true });
  }

  render() {
    const { failure } = this.state;
    return (
      <>
        {/* On iOS the status bar follows the color scheme by itself, and iOS 27 ignores the API that this calls. */}
        {Platform.OS === 'android' && <SystemBars style="auto" />}
        {failure ? (
          <StartupErrorScreen error={failure.error} />
        ) : (
          this.props.children
        )}
      </>
    );
  }
}
