import { createPlaceCaller } from '../places/placeCaller.js';
import { placeNamer } from '../places/placeNamer.js';
import { openStorage } from '../storage/openStorage.js';
import { createSettings } from '../storage/settingsStore.js';
import { createTrackLibrary } from '../storage/trackLibrary.js';
import { createExports } from './exports.js';
import { createHardware } from './hardware.js';
import { createReadings } from './latestReadings.js';
import { createRecorder } from './recorder.js';
import { watchStorage } from './storageWatch.js';
import { createWeatherServices } from './weatherServices.js';

/** Everything below the screens, wired to a device. */
export function createServices(device) {
  const { now } = device.clock;
  const database = openStorage(device.storage);
  const settings = createSettings(device.storage);
  const readings = createReadings({ now, isOnScreen: device.appState.isOnScreen });
  const places = createPlaceCaller(placeNamer);
  const library = createTrackLibrary(database, places);
  const recorder = createRecorder({ database, library, now, newId: device.storage.newId });
  watchStorage({ storage: database, recorder, notify: device.notifications.show });
  const weather = createWeatherServices({ database: database.urgent, device, settings });
  const hardware = createHardware({ device, settings, readings, recorder, weather });

  let loading;
  const load = () => (loading ??= Promise.all([settings.load(), weather.open().catch(() => {})]));

  return {
    ...hardware,
    settings,
    readings,
    // iOS may mount the screens in the background, where a recording that its task still feeds
    // has to go on and not wait for an answer.
    recorder: { ...recorder, open: () => device.appState.whenOnScreen().then(recorder.open) },
    storage: database,
    library,
    places,
    weather,
    exports: createExports({ ...device, now, settings, readings, library, places, weather }),

    /** What the first screen waits for. */
    async launch() {
      await load();
      if (weather.state.getState().historyFromMs !== null) return;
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
