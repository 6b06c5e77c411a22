// Importing react-native-maps crashes a web page.
export { PlainMap as MapSurface } from './PlainMap.jsx';
