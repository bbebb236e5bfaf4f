import { formatPunctualityBadge } from '../../domain/live/formatPunctuality';
import type { Punctuality } from '../../domain/live/punctuality';
import type { Tone } from '../../theme/colors';
import { DotBadge } from './DotBadge';

interface Props {
  punctuality: Punctuality;
}

const TONES: Record<Punctuality['kind'], Tone> = {
  onTime: 'success',
  late: 'warning',
  early: 'info',
  cancelled: 'error',
  scheduledOnly: 'neutral',
};

export function DepartureStatusBadge({ punctuality }: Props) {
  return (
    <DotBadge
      label={formatPunctualityBadge(punctuality)}
      tone={TONES[punctuality.kind]}
    />
  );
}
