export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);
