const scaled = (symbol, factor, decimals) => ({
  symbol,
  decimals,
  fromCanonical: (value) => value * factor,
  toCanonical: (value) => value / factor,
});

const pressureWithDecimals = (inHpa, inPsi) => ({
  setting: 'pressureUnit',
  units: { hPa: scaled('hPa', 1, inHpa), psi: scaled('psi', 0.0145038, inPsi) },
});

/**
 * Everything is stored in m, m/s, hPa, °C and lux, and converted only for display.
 * A measure with a `setting` shows the unit that the setting names; the first is the default.
 */
export const MEASURES = {
  altitude: {
    setting: 'altitudeUnit',
    units: { m: scaled('m', 1, 0), ft: scaled('ft', 3.28084, 0) },
  },
  speed: {
    setting: 'speedUnit',
    units: { kmh: scaled('km/h', 3.6, 1), mph: scaled('mph', 2.23694, 1) },
  },
  distance: {
    setting: 'speedUnit',
    units: { kmh: scaled('km', 1 / 1000, 2), mph: scaled('mi', 1 / 1609.344, 2) },
  },
  verticalRate: {
    setting: 'altitudeUnit',
    units: { m: scaled('m/h', 3600, 0), ft: scaled('ft/h', 3600 * 3.28084, 0) },
  },
  pressure: pressureWithDecimals(2, 2),
  // A whole day's weather is a few hundredths of a psi, so changes need a third decimal.
  pressureChange: pressureWithDecimals(1, 3),
  // The ends of a wide range are rough.
  pressureRange: pressureWithDecimals(0, 2),
  temperature: {
    setting: 'tempUnit',
    units: {
      C: scaled('°C', 1, 1),
      F: { symbol: '°F', decimals: 1, fromCanonical: (celsius) => (celsius * 9) / 5 + 32 },
    },
  },
  light: {
    setting: 'lightUnit',
    units: { lux: scaled('lux', 1, 0), fc: scaled('fc', 1 / 10.7639, 1) },
  },
  humidity: { unit: scaled('%', 1, 0) },
  battery: { unit: scaled('%', 100, 0) },
};

export function unitOf(measure, settings) {
  const { setting, units, unit } = MEASURES[measure];
  return unit ?? units[settings[setting]];
}

/** The settings change that switches a measure to its other unit. */
export function otherUnit(measure, settings) {
  const { setting, units } = MEASURES[measure];
  return { [setting]: Object.keys(units).find((name) => name !== settings[setting]) };
}
