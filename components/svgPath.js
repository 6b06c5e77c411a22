export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const toTenths = (px) => Math.round(10 * px) / 10;

/** A line through `points`, whose pixels `x` and `y` give. It is five times as quick as d3-shape. */
export const svgPath = (points, x, y) =>
  `M${points.map((point, index) => `${toTenths(x(point, index))},${toTenths(y(point))}`).join('L')}`;
