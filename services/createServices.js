import { placeNamer } from '../places/placeNamer.js';
import { openStorage } from '../storage/openStorage.js';
import { createExports } from './exports.js';
import { createHardware } from './hardware.js';
import { createReadings } from './latestReadings.js';
import { createSettings } from './settings.js';
import { watchStorage } from './storageWatch.js';
import { createTrackServices } from './trackServices.js';
import { createWeatherServices } from './weatherServices.js';

/** Everything below the screens, wired to a device. */
export function createServices(device) {
  const { now } = device.clock;
  const { newId } = device.storage;
  const database = openStorage(device.storage);
  const settings = createSettings(device.storage);
  const readings = createReadings({ now, isOnScreen: device.appState.isOnScreen });
  const { recorder, library, places } = createTrackServices({ database, now, newId, placeNamer });
  watchStorage({ storage: database, recorder, library, notify: device.notifications.show });
  const weather = createWeatherServices({ database, device, settings });
  const hardware = createHardware({ device, settings, readings, recorder, weather });

  let loading;
  const load = () => (loading ??= Promise.all([settings.load(), weather.open().catch(() => {})]));

  return {
    settings,
    readings,
    // iOS may mount the screens in the background, where a recording that its task still feeds
    // has to go on and not wait for an answer.
    recorder: { ...recorder, open: () => device.appState.whenOnScreen().then(recorder.open) },
    storage: database,
    library,
    places,
    weather,
    location: hardware.location,
    permissions: hardware.permissions,
    exports: createExports({ ...device, now, settings, readings, library, places, weather }),
    attachScreens: hardware.attachScreens,
    needGps: hardware.needGps,

    /** What the first screen waits for. */
    async launch() {
      await load();
      if (weather.state.getState().lastLoggedMs !== null) return;
      await weather.add(device.edition.takeEarlierSamples());
    },

    /** The location task. It may be the first thing to run in a fresh runtime, with no screen. */
    async onTaskFixes(fixes) {
      await load();
      if (settings.state.getState().backgroundTracking) {
        // On screen this is a launch, where a killed recording is offered and not carried on.
        await (device.appState.isOnScreen() ? recorder.open() : recorder.wake()).catch(() => {});
      }
      await hardware.onTaskFixes(fixes);
    },
  };
}
