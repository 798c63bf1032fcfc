/** Google orders shapes and markers separately, and always draws markers above shapes. A casing is 1 below its line. */
export const Z_INDEXES = {
  zone: 2,
  trail: 4,
  accuracy: 5,
  liveLine: 7,
  guideLine: 9,
  shape: 11,
  selection: 12,
  marker: 13,
  position: 14,
  vertex: 15,
} as const;
