import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { FullScreenState } from './FullScreenState';
import { ScreenLayout } from './ScreenLayout';

interface Props {
  onReset?(): void;
}

/** Replaces a crashed subtree with a screen that mounts it again. */
export function AppErrorBoundary({
  onReset,
  children,
}: PropsWithChildren<Props>) {
  return (
    <ErrorBoundary FallbackComponent={CrashState} onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}

function CrashState({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenLayout title="Waypost">
      <FullScreenState
        icon="alert-circle-outline"
        title="Something went wrong"
        description="Your favorites and saved trips are safe."
        action={{ label: 'Start again', onPress: () => resetErrorBoundary() }}
      />
    </ScreenLayout>
  );
}
