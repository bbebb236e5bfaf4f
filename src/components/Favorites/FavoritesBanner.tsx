import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { FavoriteItem } from '../../domain/favorites/favoriteItems';
import { selectLiveBanner } from '../../domain/live/liveBanner';
import { useIsOnline, useIsScreenActive } from '../../hooks/useDeviceState';
import { liveDeparturesResource } from '../../hooks/useLiveDepartures';
import { useLiveQueries } from '../../hooks/useLiveQueries';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { LiveStatusBanner } from '../Live/LiveStatusBanner';

interface Props {
  items: FavoriteItem[];
}

/** One banner for all rows. It shares the rows' queries, and so their requests. */
export function FavoritesBanner({ items }: Props) {
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const stopIds = useMemo(
    () =>
      items.filter(item => item.status === 'served').map(item => item.stopId),
    [items],
  );
  const { hasError, refresh } = useLiveQueries(
    liveDeparturesResource,
    stopIds,
    useIsScreenActive(),
  );
  return (
    <LiveStatusBanner
      banner={selectLiveBanner({ isOnline, hasError })}
      onRetry={refresh}
      style={styles.banner}
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    banner: { marginBottom: space.md },
  });
