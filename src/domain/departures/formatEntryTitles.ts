import type { CallKind } from '../timetable/stopCalls';
import type { BoardEntry } from './boardEntry';

/** Returns a row's terminus and direction; one line states both when the direction is "To <destination>". */
export function formatEntryTitles(
  {
    terminusName,
    directionLabel,
  }: Pick<BoardEntry, 'terminusName' | 'directionLabel'>,
  kind: CallKind,
): { title: string; subtitle: string } {
  if (kind === 'arrival') {
    return { title: `From ${terminusName}`, subtitle: directionLabel };
  }
  return directionLabel === `To ${terminusName}`
    ? { title: directionLabel, subtitle: '' }
    : { title: terminusName, subtitle: directionLabel };
}
