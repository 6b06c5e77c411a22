import { useEffect, useState } from 'react';
import { services } from '../services/index.js';

/** Brings the services up for as long as the app is mounted. True once the settings are known. */
export function useLaunch() {
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    const attaching = services.launch().then(() => {
      setIsLaunched(true);
      return services.attachScreens();
    });
    return () => void attaching.then((detach) => detach());
  }, []);

  return isLaunched;
}
