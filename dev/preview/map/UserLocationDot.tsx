import { useObservedValue } from '../../../src/hooks/useObservedValue';
import { usePhone } from '../phone/PhoneContext';
import { PreviewMapMarker } from './PreviewMapMarker';

export function UserLocationDot() {
  const { position } = useObservedValue(usePhone().state);
  if (position === 'pending' || position.status !== 'found') {
    return null;
  }
  return (
    <PreviewMapMarker coordinates={position.coordinates} label="User location">
      <div className="map-user-dot" />
    </PreviewMapMarker>
  );
}
