/** The header of each field in the CSV files that the app writes and the replay commands read. */
export const CSV_HEADERS = {
  timeMs: 'Time (UTC)',
  lat: 'Latitude (deg)',
  lon: 'Longitude (deg)',
  altM: 'Altitude (m)',
  speedMs: 'Speed (m/s)',
  accuracyM: 'Accuracy (m)',
  segment: 'Segment',
  trackNumber: 'Track number',
  trackName: 'Track name',
  pressureHpa: 'Pressure (hPa)',
  seaLevelHpa: 'Sea-level pressure (hPa)',
};
