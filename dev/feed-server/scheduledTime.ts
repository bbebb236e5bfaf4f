/** Returns the minutes of an `H:mm` time, whose hours may exceed 23; NaN for other text. */
export function parseScheduledTime(time: string): number {
  const match = /^(\d{1,3}):(\d\d)/.exec(time);
  return Number(match?.[1]) * 60 + Number(match?.[2]);
}

export function formatScheduledTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
