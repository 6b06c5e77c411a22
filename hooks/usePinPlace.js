import { useCallback } from 'react';
import { services } from '../services/index.js';
import { UNKNOWN_PLACE } from '../utils/format.js';
import { haversineM } from '../utils/geo.js';
import { useLoaded } from './useLoaded.js';

// The last name stands this close by, so that it does not flicker under a pin that follows the user.
const SAME_PLACE_M = 500;

const lookUp = async (lat, lon) => ({ lat, lon, name: await services.places.namePin(lat, lon) });

/** What to call the place under the pin. */
export function usePinPlace({ lat, lon }) {
  const { data: answer } = useLoaded(useCallback(() => lookUp(lat, lon), [lat, lon]));
  const isHere = answer && haversineM(answer, { lat, lon }) < SAME_PLACE_M;
  return isHere ? (answer.name ?? UNKNOWN_PLACE) : 'Finding the place…';
}
