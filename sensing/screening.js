// What a sample's pressure and GPS height are worth on their own, before any filter sees them.

// Everest's summit has 314 hPa, and the Dead Sea's shore up to about 1,085.
const POSSIBLE_HPA = { low: 250, high: 1150 };
// From below the Dead Sea, with room for error, to above any balloon that carries a phone.
const POSSIBLE_ALT_M = { low: -1000, high: 50000 };

const within = (value, { low, high }) =>
  typeof value === 'number' && value >= low && value <= high ? value : null;

/** The sample's pressure, or null if it has none that could be true. */
export const screenPressureHpa = ({ pressureHpa }) => within(pressureHpa, POSSIBLE_HPA);

/** The sample's GPS height, or null. A negative accuracy is how iOS says that there is none. */
export const screenGpsHeightM = ({ altM, altAccuracyM }) =>
  altAccuracyM < 0 ? null : within(altM, POSSIBLE_ALT_M);
