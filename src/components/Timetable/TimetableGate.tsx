import { useFocusEffect } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetableStore } from '../../contexts/TimetableContext';
import { useIsOnline } from '../../hooks/useDeviceState';
import {
  LoadedTimetableContext,
  useOptionalTimetable,
} from '../../hooks/useTimetable';
import { useTimetableRefresh } from '../../hooks/useTimetableRefresh';
import { TimetableGateError } from './TimetableGateError';
import { TimetableGateProgress } from './TimetableGateProgress';

interface Props {
  /** Shaped like the screen's content. */
  skeleton: ReactNode;
}

/** Renders its children once a timetable exists; they may call `useTimetable`. */
export function TimetableGate({
  skeleton,
  children,
}: PropsWithChildren<Props>) {
  const timetable = useOptionalTimetable();
  // This screen may not need the unreadable schedule that another screen needed.
  useFocusEffect(useTimetableStore().reopenTimetable);
  return timetable ? (
    <LoadedTimetableContext value={timetable}>
      {children}
    </LoadedTimetableContext>
  ) : (
    <FirstLoadState skeleton={skeleton} />
  );
}

function FirstLoadState({ skeleton }: Props) {
  const isOnline = useIsOnline();
  const { isRefreshing, error, refreshTimetable } = useTimetableRefresh();
  const failure = isOnline ? error : { kind: 'offline' as const };
  if (failure && !isRefreshing) {
    return <TimetableGateError error={failure} onRetry={refreshTimetable} />;
  }
  return (
    <View style={styles.container}>
      <TimetableGateProgress />
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
