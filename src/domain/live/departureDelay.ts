import type { LiveDeparture } from './model';
import { getPlausiblePrediction } from './punctuality';

/** Returns expected minus scheduled time; null without a plausible prediction. */
export function getDelayMs({
  scheduled,
  expected,
}: LiveDeparture): number | null {
  const prediction = getPlausiblePrediction(scheduled, expected);
  return prediction === null ? null : prediction - scheduled;
}
