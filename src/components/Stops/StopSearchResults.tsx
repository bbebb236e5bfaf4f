import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import { useUserLocation } from '../../hooks/useUserLocation';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LocationBanner } from '../Location/LocationBanner';
import { StopListSkeleton } from '../skeletons/StopListSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { StopList } from './StopList';

interface Props {
  query: string;
  isNearestFirst: boolean;
  onClearQuery(): void;
}

/** The list of the Stops tab, with its location and no-match states. */
export function StopSearchResults({
  query,
  isNearestFirst,
  onClearQuery,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { stops } = useTimetable();
  const location = useUserLocation();

  const openStop = useCallback(
    (stop: Stop) => {
      Keyboard.dismiss();
      navigation.navigate('StopDetail', { stopId: stop.id });
    },
    [navigation],
  );

  const banner = isNearestFirst ? (
    <LocationBanner
      consequence=", so stops are shown A–Z"
      style={styles.banner}
    />
  ) : null;

  // A–Z rows would be replaced under the user's finger. A search does not wait.
  if (isNearestFirst && location.status === 'locating' && query === '') {
    return (
      <>
        {banner}
        <StopListSkeleton />
      </>
    );
  }
  return (
    <StopList
      stops={stops}
      query={query}
      onStopPress={openStop}
      location={location}
      isNearestFirst={isNearestFirst}
      hasFavoriteStars
      header={banner}
      emptyState={
        <EmptyState
          icon="map-search-outline"
          title="No stops found"
          description="Check the spelling, or try a town name or a stop code."
          action={{
            label: 'Show all stops',
            variant: 'link',
            onPress: onClearQuery,
          }}
        />
      }
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    banner: { marginTop: space.sm, marginHorizontal: space.gutter },
  });
