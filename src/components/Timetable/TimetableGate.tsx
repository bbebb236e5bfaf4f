import { useFocusEffect } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetableStore } from '../../contexts/TimetableContext';
import { useFirstLoadError } from '../../hooks/useFirstLoadError';
import {
  LoadedTimetableContext,
  useOptionalTimetable,
} from '../../hooks/useTimetable';
import { useRefreshTimetable } from '../../hooks/useTimetableRefresh';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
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
  const error = useFirstLoadError();
  const refreshTimetable = useRefreshTimetable();
  if (error) {
    return <TimetableGateError error={error} onRetry={refreshTimetable} />;
  }
  return (
    <View style={styles.container}>
      <FontScaleLimit>
        <TimetableGateProgress />
      </FontScaleLimit>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
