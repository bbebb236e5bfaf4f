import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateItem } from '../../domain/service/timeline';
import { formatLongDate } from '../../domain/time/formatTime';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SectionLabel } from '../ui/SectionLabel';
import { ServiceTrack } from './ServiceTrack';
import { TimelineRowLayout } from './TimelineRowLayout';

interface Props {
  item: DateItem;
  routeId: string;
}

export const TimelineDateRow = memo(function TimelineDateRow({
  item,
  routeId,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const track = (
    <ServiceTrack
      routeId={routeId}
      lineAbove={item.line}
      lineBelow={item.line}
    />
  );
  return (
    <TimelineRowLayout track={track}>
      <SectionLabel
        title={formatLongDate(item.date)}
        trailing={<View style={styles.rule} />}
      />
    </TimelineRowLayout>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    rule: { flexGrow: 1, height: 1, backgroundColor: colors.border },
  });
