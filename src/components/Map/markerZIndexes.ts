export const MARKER_Z_INDEXES = {
  passedStop: 1,
  stop: 2,
  selectedStop: 3,
  vehicle: 4,
};
