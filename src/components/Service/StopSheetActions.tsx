import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getItem } from '../../domain/getItem';
import { NO_PASSENGER_STOPS } from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import type { TripLiveData } from '../../domain/service/tripProgress';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from '../ui/ActionButton';
import { SHARE_ICON, useShareTrip } from './useShareTrip';

interface Props {
  service: Service;
  live: TripLiveData;
  stopIndex: number;
  onShareFailure(): void;
}

export function StopSheetActions({
  service,
  live,
  stopIndex,
  onShareFailure,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const shareTrip = useShareTrip(service, live);
  const stopId = getItem(service.stops, stopIndex).id;

  async function shareArrival() {
    if (!(await shareTrip({ ...NO_PASSENGER_STOPS, alighting: stopIndex }))) {
      onShareFailure();
    }
  }

  return (
    <View style={styles.actions}>
      {stopIndex > 0 && (
        <ActionButton
          variant="outlined"
          icon={SHARE_ICON}
          label="Share arrival"
          onPress={shareArrival}
          style={styles.action}
        />
      )}
      <ActionButton
        variant="outlined"
        icon="bus-stop"
        label="Stop details"
        onPress={() => navigation.navigate('StopDetail', { stopId })}
        style={styles.action}
      />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
  });
