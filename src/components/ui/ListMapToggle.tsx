import { SegmentedControl } from './SegmentedControl';

export type ListMapView = 'list' | 'map';

interface Props {
  view: ListMapView;
  onSelect(view: ListMapView): void;
}

const SEGMENTS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
] as const;

export function ListMapToggle({ view, onSelect }: Props) {
  return (
    <SegmentedControl
      segments={SEGMENTS}
      selectedValue={view}
      onSelect={onSelect}
    />
  );
}
