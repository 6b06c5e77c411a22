/** react-native-maps as plain views. Mounting one crashes an Android build that has no key. */
export function createMaps({ system, hasAndroidMapsKey }) {
  const mounted = [];
  const moves = [];

  function mapsModule() {
    const { Component, createElement } = require('react');
    const { View } = require('react-native');
    const plainView = (testID, props) => createElement(View, { ...props, testID });

    class MapView extends Component {
      componentDidMount() {
        mounted.push(this);
        moves.push(() => mounted.includes(this) && this.props.onMapReady?.());
      }
      componentWillUnmount() {
        mounted.splice(mounted.indexOf(this), 1);
      }
      moveTo({ latitude, longitude }, isGesture) {
        const region = { latitudeDelta: 0.01, longitudeDelta: 0.01, latitude, longitude };
        // Only Google Maps says whether a finger moved the map.
        const details = system.isAndroid ? { isGesture } : {};
        this.props.onRegionChange?.(region, details);
        this.props.onRegionChangeComplete?.(region, details);
      }
      animateToRegion = (region) =>
        moves.push(() => mounted.includes(this) && this.moveTo(region, false));
      render() {
        if (system.isAndroid && !hasAndroidMapsKey) throw new Error('API key not found');
        return plainView('native-map', this.props);
      }
    }
    return {
      default: MapView,
      Marker: (props) => plainView('marker', props),
      Polyline: (props) => plainView('polyline', props),
    };
  }

  system.on('second', () => {
    while (moves.length) moves.shift()();
  });

  return {
    dragTo: ({ lat, lon }) => mounted.at(-1).moveTo({ latitude: lat, longitude: lon }, true),
    modules: () => ({ 'react-native-maps': mapsModule() }),
  };
}
