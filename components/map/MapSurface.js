import { hasMap } from '../../hooks/index.js';
import { NativeMap } from './NativeMap.jsx';
import { PlainMap } from './PlainMap.jsx';

/**
 * Fills its parent, and moves to `region` whenever that is a new object. It draws a track's
 * `lines` and the user's `position`, and reports its centre to `onRegionChange`.
 */
export const MapSurface = hasMap ? NativeMap : PlainMap;
