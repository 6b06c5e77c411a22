// The equator's length, over the 256 dp that Google Maps gives it at zoom 0.
const METRES_PER_DP_AT_ZOOM_0 = 156543;

/**
 * react-native-maps as plain views. Mounting one crashes an Android build that has no key, and so
 * does moving to a region. With `mapFault` 'hangs' it is never ready; with 'fails' it throws.
 */
export function createMaps({ system, hasAndroidMapsKey, mapFault }) {
  const mounted = [];
  const events = [];

  function mapsModule() {
    const { Component, createElement } = require('react');
    const { View } = require('react-native');
    const plainView = (testID, props) => createElement(View, { ...props, testID });

    // Android fits a region with newLatLngBounds, which throws while the map has no size.
    function fitRegion() {
      if (system.isAndroid) throw new Error("Map size can't be 0");
    }

    class MapView extends Component {
      camera = this.props.initialCamera;
      componentDidMount() {
        if (this.props.initialRegion || this.props.region) fitRegion();
        mounted.push(this);
        if (mapFault === 'hangs') return;
        this.soon(() => {
          this.isReady = true;
          this.report(false);
          this.props.onMapReady?.();
        });
      }
      componentWillUnmount() {
        mounted.splice(mounted.indexOf(this), 1);
      }
      soon(event) {
        events.push(() => mounted.includes(this) && event());
      }
      report(isGesture) {
        const region = { latitudeDelta: 0.01, longitudeDelta: 0.01, ...this.camera?.center };
        // Only Google Maps says whether a finger moved the map.
        const details = system.isAndroid ? { isGesture } : {};
        this.props.onRegionChange?.(region, details);
        this.props.onRegionChangeComplete?.(region, details);
      }
      animateToRegion = fitRegion;
      setCamera(camera) {
        if (!this.isReady) return;
        this.camera = camera;
        this.soon(() => this.report(false));
      }
      render() {
        if (system.isAndroid && !hasAndroidMapsKey) throw new Error('API key not found');
        if (mapFault === 'fails') throw new Error('The map could not be created');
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
    while (events.length) events.shift()();
  });

  return {
    /** The newest map's centre, and the ground that a dp of Google's covers. */
    view() {
      const { center, zoom } = mounted.at(-1).camera;
      const narrowing = Math.cos((center.latitude * Math.PI) / 180);
      const metresPerDp = (METRES_PER_DP_AT_ZOOM_0 * narrowing) / 2 ** zoom;
      return { lat: center.latitude, lon: center.longitude, metresPerDp };
    },
    dragTo({ lat, lon }) {
      const map = mounted.at(-1);
      map.props.onTouchStart?.();
      map.camera = { ...map.camera, center: { latitude: lat, longitude: lon } };
      map.report(true);
    },
    modules: () => ({ 'react-native-maps': mapsModule() }),
  };
}
