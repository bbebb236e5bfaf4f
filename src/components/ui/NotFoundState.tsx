import { useNavigation } from '@react-navigation/native';
import { FullScreenState } from './FullScreenState';

interface Props {
  subject: 'Page' | 'Stop' | 'Route' | 'Trip';
}

/** Every link opens above the tabs, so there is always a screen to go back to. */
export function NotFoundState({ subject }: Props) {
  const navigation = useNavigation();
  return (
    <FullScreenState
      icon="map-marker-question-outline"
      title={`${subject} not found`}
      description="The link may be out of date, or the timetable has changed."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
