const METERS_PER_KILOMETER = 1000;

/** Returns "950 m" or "1.0 km". It rounds before it picks the unit, so never "1000 m". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters);
  return roundedMeters < METERS_PER_KILOMETER
    ? `${roundedMeters} m`
    : `${(meters / METERS_PER_KILOMETER).toFixed(1)} km`;
}
