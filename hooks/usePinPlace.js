import { useEffect, useState } from 'react';
import { services } from '../services/index.js';
import { haversineM } from '../utils/geo.js';

// The last name stands this close by, so that it does not flicker under a pin that follows the user.
const SAME_PLACE_M = 500;

/** The name of the place under the pin: undefined while it is looked up, null if there is none. */
export function usePinPlace({ lat, lon }) {
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    services.places.namePin(lat, lon).then((name) => isCurrent && setAnswer({ lat, lon, name }));
    return () => {
      isCurrent = false;
    };
  }, [lat, lon]);

  return answer && haversineM(answer, { lat, lon }) < SAME_PLACE_M ? answer.name : undefined;
}
