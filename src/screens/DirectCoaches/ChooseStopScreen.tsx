import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { StopChoiceList } from '../../components/DirectCoaches/StopChoiceList';
import { StopListSkeleton } from '../../components/skeletons/StopListSkeleton';
import { TimetableGate } from '../../components/Timetable/TimetableGate';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SearchField } from '../../components/ui/SearchField';
import type { StopPairIds } from '../../domain/directCoaches/reachableStops';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import type { RootScreenProps } from '../screenParams';

export function ChooseStopScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ChooseStop'>) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const returnChoice = useCallback(
    (stopIds: StopPairIds) => {
      Keyboard.dismiss();
      navigation.popTo('DirectCoaches', stopIds);
      if (stopIds.toStopId === undefined) {
        navigation.navigate('ChooseStop', { ...stopIds, field: 'to' });
      }
    },
    [navigation],
  );

  return (
    <ScreenLayout
      title={params.field === 'from' ? 'Travel from' : 'Travel to'}
      onBack={navigation.goBack}
    >
      <View style={styles.search}>
        <SearchField
          label={isLargeText ? 'Search stops' : 'Search stop name or code'}
          value={query}
          onChangeText={setQuery}
          autoFocus={params.field === 'from'}
        />
      </View>
      <TimetableGate skeleton={<StopListSkeleton />}>
        <StopChoiceList
          {...params}
          query={query}
          onChoose={returnChoice}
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
