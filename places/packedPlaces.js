// Hundredths of a degree put a town within 800 m, which is less than its own width.
const STEPS_PER_DEGREE = 100;
const NAME_SEPARATOR = '|';

function toDifferences(degrees) {
  const steps = degrees.map((value) => Math.round(value * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 1] ?? 0));
}

function fromDifferences(differences) {
  let steps = 0;
  return differences.map((difference) => (steps += difference) / STEPS_PER_DEGREE);
}

/** `{ name, lat, lon }` entries as small JSON: the closer each is to the last, the fewer its digits. */
export const packPlaces = (places) => ({
  names: places.map(({ name }) => name).join(NAME_SEPARATOR),
  lats: toDifferences(places.map(({ lat }) => lat)),
  lons: toDifferences(places.map(({ lon }) => lon)),
});

export const unpackPlaces = ({ names, lats, lons }) => ({
  names: names.split(NAME_SEPARATOR),
  lats: fromDifferences(lats),
  lons: fromDifferences(lons),
});
