import type { Stop } from '../../domain/timetable/model';
import { useIsFavorite } from '../../hooks/useFavorites';
import { IconButton } from '../ui/IconButton';
import { useFavoriteActions } from './useFavoriteActions';

interface Props {
  stop: Stop;
}

export function FavoriteStarButton({ stop }: Props) {
  const isFavorite = useIsFavorite(stop.id);
  const { addStop, removeStop } = useFavoriteActions();
  return isFavorite ? (
    <IconButton
      icon="star"
      color="favorite"
      isSelected
      label={`Remove ${stop.name} from favorites`}
      onPress={() => removeStop(stop.id)}
    />
  ) : (
    <IconButton
      icon="star-outline"
      color="textMuted"
      isSelected={false}
      label={`Add ${stop.name} to favorites`}
      onPress={() => addStop(stop)}
    />
  );
}
