// The equator's length, over the 256 dp that Google Maps gives it at zoom 0.
const METRES_PER_DP_AT_ZOOM_0 = 156543;

/**
 * react-native-maps as plain views. Mounting one crashes an Android build that has no key, and so
 * does moving to a region. With `mapFault` 'hangs' it is never ready; with 'fails' it throws.
 */
export function createMaps({ system, runtime, hasAndroidMapsKey, mapFault }) {
  const mounted = [];
  const events = [];

  function mapsModule() {
    const {
      Component,
      createContext,
      createElement,
      use,
      useLayoutEffect,
      useRef,
    } = require('react');
    const { View } = require('react-native');
    const plainView = (testID, props) => createElement(View, { ...props, testID });

    const Parent = createContext(null);

    const childNamed = (testID) =>
      function Child(props) {
        const map = use(Parent);
        const latest = useRef(props);
        useLayoutEffect(() => void (latest.current = props));
        useLayoutEffect(() => {
          map.arrivals.push(latest);
          return () => map.remove(latest);
        }, [map]);
        return plainView(testID, { ...props, mapChild: latest });
      };

    // Android fits a region with newLatLngBounds, which throws while the map has no size.
    function fitRegion() {
      if (system.isAndroid) throw new Error("Map size can't be 0");
    }

    class MapView extends Component {
      camera = this.props.initialCamera;
      /** The children as React Native has them, as the map lists them, and those not yet added. */
      children = [];
      listed = [];
      arrivals = [];
      add(inTreeOrder) {
        const zIndexOf = (child) => child.current.zIndex ?? 0;
        this.children = inTreeOrder.toSorted((a, b) => zIndexOf(a) - zIndexOf(b));
        this.children.forEach((child, index) => {
          // Android overwrites whatever it had listed in that place.
          if (this.arrivals.includes(child))
            this.listed.splice(index, system.isAndroid ? 1 : 0, child);
        });
        this.arrivals = [];
      }
      remove(child) {
        const index = this.children.indexOf(child);
        this.children.splice(index, 1);
        this.listed.splice(index, 1);
      }
      componentDidUpdate() {
        if (this.arrivals.length === 0) return;
        const own = runtime().screen.UNSAFE_root.find(({ instance }) => instance === this);
        const views = own.findAll(({ props }) => props.mapChild, { deep: false });
        this.add(views.map(({ props }) => props.mapChild));
      }
      componentDidMount() {
        this.add(this.arrivals);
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
        return createElement(Parent, { value: this }, plainView('native-map', this.props));
      }
    }
    return {
      default: MapView,
      Marker: childNamed('marker'),
      Polyline: childNamed('polyline'),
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
    /** The props of what the newest map has listed: all that it draws on return from another screen. */
    drawn: () => mounted.at(-1).listed.map((child) => child.current),
    dragTo({ lat, lon }) {
      const map = mounted.at(-1);
      map.props.onTouchStart?.();
      map.camera = { ...map.camera, center: { latitude: lat, longitude: lon } };
      map.report(true);
    },
    modules: () => ({ 'react-native-maps': mapsModule() }),
  };
}
