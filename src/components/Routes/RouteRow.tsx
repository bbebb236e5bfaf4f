import { memo } from 'react';
import {
  formatRouteSummary,
  splitRouteName,
} from '../../domain/routes/formatRoute';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Route } from '../../domain/timetable/model';
import { CardRow } from '../ui/CardRow';
import { RouteCodeChip } from '../ui/RouteCodeChip';

interface Props {
  route: Route;
  onPress(route: Route): void;
}

export const RouteRow = memo(function RouteRow({ route, onPress }: Props) {
  const { title, via } = splitRouteName(route);
  const summary = formatRouteSummary(route);
  return (
    <CardRow
      title={title}
      subtitle={via ? `${via}\n${summary}` : summary}
      spokenLabel={joinSpokenParts(
        route.code && `Route ${route.code}`,
        title,
        via,
        summary,
      )}
      leading={<RouteCodeChip route={route} size="large" />}
      onPress={() => onPress(route)}
    />
  );
});
