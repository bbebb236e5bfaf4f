import { splitRouteName } from '../../domain/routes/formatRoute';
import type { RouteDirection } from '../../domain/routes/routeDirection';
import { joinMetadata, joinSpokenParts } from '../../domain/text/joinText';
import { CardRow } from '../ui/CardRow';
import { ModalSheet } from '../ui/ModalSheet';
import { RouteCodeChip } from '../ui/RouteCodeChip';

interface Props {
  choices: RouteDirection[];
  onChoose(choice: RouteDirection): void;
  onClose(): void;
}

export function TimetableChooserSheet({ choices, onChoose, onClose }: Props) {
  return (
    <ModalSheet title="Choose a timetable" onClose={onClose}>
      {choices.map(choice => {
        const { route, direction } = choice;
        const { title, via } = splitRouteName(route);
        return (
          <CardRow
            key={`${direction.id}/${route.id}`}
            title={direction.label}
            subtitle={joinMetadata(title, via)}
            spokenLabel={joinSpokenParts(
              route.code,
              direction.label,
              title,
              via,
            )}
            leading={<RouteCodeChip route={route} size="medium" />}
            onPress={() => onChoose(choice)}
          />
        );
      })}
    </ModalSheet>
  );
}
