import { SECOND_MS } from '../utils/time.js';

function thinnedSegments(points, most) {
  const stride = Math.ceil(points.length / most);
  const lines = [];
  points.forEach((point, index) => {
    if (index % stride === 0) (lines[point.segment] ??= []).push(point);
  });
  return lines.filter(Boolean);
}

export const mapLines = (points) => thinnedSegments(points, 2000);

export function altitudeProfile(points) {
  let beforeS = 0;
  const withHeight = points.filter((point) => point.altM !== null);
  return thinnedSegments(withHeight, 600).map((line) => {
    const profile = line.map(({ timeMs, altM }) => ({
      elapsedS: beforeS + (timeMs - line[0].timeMs) / SECOND_MS,
      altM,
    }));
    beforeS = profile[profile.length - 1].elapsedS;
    return profile;
  });
}
