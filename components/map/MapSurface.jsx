import { ErrorBoundary } from 'react-error-boundary';
import { hasMap } from '../../device/appConfig.js';
import { NativeMap } from './NativeMap.jsx';
import { PlainMap } from './PlainMap.jsx';

/**
 * Fills its parent, and moves to `region` whenever that is a new object. It draws `strokes` from the
 * bottom up, and marks `start`, `end`, `spot`, `topSpeed` (a place with a `label`) and the user's
 * `position`. `onMove` hears of its centre when the user moves it.
 */
export function MapSurface(props) {
  const plain = <PlainMap {...props} />;
  if (!hasMap) return plain;
  return (
    <ErrorBoundary fallback={plain}>
      <NativeMap {...props} />
    </ErrorBoundary>
  );
}
