/** One answer of the app beside the expected one; they match when deeply equal. */
export interface Comparison {
  description: string;
  actual: unknown;
  expected: unknown;
}
