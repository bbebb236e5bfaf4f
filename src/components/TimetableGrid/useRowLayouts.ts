import { useCallback, useMemo, useState } from 'react';
import type { GridRow } from '../../domain/timetableGrid/timetableGrid';

/** A touch target, which also fits a stop name of two lines at font scale 1. */
export const MIN_ROW_HEIGHT = 48;
export const ROW_PADDING = 6;

export interface RowLayout {
  row: GridRow;
  top: number;
  height: number;
}

/**
 * Positions the rows by the heights that the stop column measures, so that names
 * can wrap. A row that has never been mounted counts as `MIN_ROW_HEIGHT`.
 */
export function useRowLayouts(rows: GridRow[]) {
  const [heights, setHeights] = useState<Record<string, number>>({});

  const setRowHeight = useCallback(
    (rowKey: string, height: number) =>
      setHeights(current =>
        (current[rowKey] ?? MIN_ROW_HEIGHT) === height
          ? current
          : { ...current, [rowKey]: height },
      ),
    [],
  );

  const rowLayouts = useMemo(() => {
    const layouts: RowLayout[] = [];
    let top = 0;
    for (const row of rows) {
      const height = heights[row.key] ?? MIN_ROW_HEIGHT;
      layouts.push({ row, top, height });
      top += height;
    }
    return layouts;
  }, [heights, rows]);

  return { rowLayouts, setRowHeight };
}
