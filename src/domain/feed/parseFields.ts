/** Returns a non-empty string or a number as an id; undefined for any other value. */
export function parseId(value: unknown): string | undefined {
  if (typeof value === 'string') {
    return value === '' ? undefined : value;
  }
  return typeof value === 'number' ? String(value) : undefined;
}

/** Returns a number or a numeric string as a number; NaN for any other value. */
export function parseNumber(value: unknown): number {
  if (typeof value === 'number') {
    return value;
  }
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

export function isLatitude(degrees: number): boolean {
  return degrees >= -90 && degrees <= 90;
}

export function isLongitude(degrees: number): boolean {
  return degrees >= -180 && degrees <= 180;
}

/** Feeds write (0, 0), which is in the ocean, for a position that they lack. */
export function isKnownPosition(lat: number, lon: number): boolean {
  return lat !== 0 || lon !== 0;
}

const SCHEDULED_TIME = /^\s*(\d+):([0-5]\d)(:[0-5]\d)?\s*$/;

/** Converts "9:05", "09:05:00" or "24:30" to whole minutes; NaN for any other value. */
export function parseScheduledMinutes(value: unknown): number {
  const match = typeof value === 'string' && SCHEDULED_TIME.exec(value);
  return match ? Number(match[1]) * 60 + Number(match[2]) : NaN;
}
