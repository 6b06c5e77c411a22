import { useEffect, useState } from 'react';
import { services } from '../services/index.js';

/** The name of the place under the pin: undefined while it is looked up, null if there is none. */
export function usePinPlace({ lat, lon }) {
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    let isCurrent = true;
    services.places.namePin(lat, lon).then((name) => isCurrent && setAnswer({ lat, lon, name }));
    return () => {
      isCurrent = false;
    };
  }, [lat, lon]);

  return answer.lat === lat && answer.lon === lon ? answer.name : undefined;
}
