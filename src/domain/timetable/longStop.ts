/** From this length, a stop shows its arrival and its departure separately. */
export const LONG_STOP_MINUTES = 5;
