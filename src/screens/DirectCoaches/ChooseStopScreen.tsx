import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { StopChoiceList } from '../../components/DirectCoaches/StopChoiceList';
import { StopListSkeleton } from '../../components/skeletons/StopListSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SearchField } from '../../components/ui/SearchField';
import { isReachable } from '../../domain/directCoaches/reachableStops';
import type { Stop } from '../../domain/timetable/model';
import { useOptionalTimetable } from '../../hooks/useTimetable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import type { RootScreenProps } from '../screenParams';

export function ChooseStopScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ChooseStop'>) {
  const styles = useThemedStyles(createStyles);
  const timetable = useOptionalTimetable();
  const [query, setQuery] = useState('');
  const { field, fromStopId, toStopId } = params;
  const from = fromStopId ? timetable?.findStop(fromStopId) : undefined;

  const selectStop = useCallback(
    (stop: Stop) => {
      const to = toStopId ? timetable?.findStop(toStopId) : undefined;
      const keepsToStop =
        timetable && to && isReachable(timetable, { from: stop, to });
      Keyboard.dismiss();
      navigation.popTo(
        'DirectCoaches',
        field === 'to'
          ? { fromStopId, toStopId: stop.id }
          : { fromStopId: stop.id, toStopId: keepsToStop ? to.id : undefined },
      );
    },
    [field, fromStopId, navigation, timetable, toStopId],
  );

  return (
    <ScreenLayout
      title={field === 'from' ? 'Travel from' : 'Travel to'}
      onBack={navigation.goBack}
    >
      <View style={styles.search}>
        <SearchField
          label="Search stop name or code"
          value={query}
          onChangeText={setQuery}
          autoFocus={field === 'from'}
        />
      </View>
      <TimetableGate skeleton={<StopListSkeleton />}>
        <StopChoiceList
          from={field === 'to' ? from : undefined}
          query={query}
          onStopPress={selectStop}
          onClearQuery={() => setQuery('')}
          onChooseFromStop={() => navigation.setParams({ field: 'from' })}
        />
      </TimetableGate>
    </ScreenLayout>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    search: { paddingVertical: space.xs, paddingHorizontal: space.gutter },
  });
