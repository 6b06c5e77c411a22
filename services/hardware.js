import { EMPTY_SAMPLE } from '../recording/sample.js';
import { createBarometerFeed } from './barometerFeed.js';
import { createLocationControl } from './locationControl.js';
import { createPermissions } from './permissions.js';
import { createSwitchable } from './switchable.js';

const toSample = ({ at, ...values }) => ({ ...EMPTY_SAMPLE, ...values, timeMs: Date.parse(at) });

/** Runs GPS, the location task and the sensors exactly while something needs them. */
export function createHardware({ device, settings, readings, recorder, weather }) {
  const { now } = device.clock;
  const feed = (samples) => Promise.all([recorder.add(samples), weather.add(samples)]);
  // iOS can mount a second root before it drops the first.
  let rootCount = 0;
  // What the screen in view needs of GPS ('position', 'height' or null), and a sheet above it.
  const gpsNeeds = { screen: 'position', sheet: null };

  const isOnScreen = () => rootCount > 0 && device.appState.isOnScreen();

  async function onFixes(fixes) {
    if (fixes.length === 0) return;
    readings.addFix(fixes.at(-1));
    await feed(fixes.map(toSample));
  }

  async function onPressure(reading) {
    if (!reading.available) return readings.addReading(reading);
    readings.addReading({ ...reading, value: weather.correctedHpa(reading.value) });
    await feed([toSample({ at: reading.at, pressureHpa: reading.value })]);
  }

  const location = createLocationControl({ location: device.location, now, onWatchFixes: onFixes });
  const permissions = createPermissions({ device, settings, whenTaskIsSet: location.settled });
  const barometer = createBarometerFeed({
    barometer: device.barometer,
    now,
    onReading: onPressure,
  });
  const keepAwake = createSwitchable(device.keepAwake.hold);
  const whileOnScreen = [
    ...[device.light, device.battery, device.ambientSensors].map((sensor) =>
      createSwitchable(() => sensor.subscribe(readings.addReading)),
    ),
    createSwitchable(() => device.clock.everySecond(tick)),
  ];

  function taskMode() {
    const { backgroundTracking, weatherWatch } = settings.state.getState();
    const { phase } = recorder.state.getState();
    if (backgroundTracking && phase === 'recording') return 'record';
    // While the journal cannot be read, a running task may be a recording's.
    if (backgroundTracking && phase === 'closed') return null;
    return weatherWatch ? 'weather' : 'off';
  }

  async function apply({ mayBeStalled = false } = {}) {
    const { keepAwake: keepsAwake, locationPromptSeen } = settings.state.getState();
    const isRecording = recorder.state.getState().phase === 'recording';
    // iOS asks for Motion on the first subscription, which must not cover the welcome screen.
    const isInUse = isOnScreen() && locationPromptSeen;
    const canStart = isInUse && permissions.isGranted('location');
    const screenNeed = isRecording ? 'position' : (gpsNeeds.sheet ?? gpsNeeds.screen);
    if (screenNeed !== 'position' || !(canStart || isRecording)) readings.noteGpsOff();
    await Promise.all([
      location.apply({
        taskMode: taskMode(),
        canStart,
        screenNeed,
        canNotify: permissions.isGranted('notifications'),
        mayBeStalled,
      }),
      barometer.want(isInUse || ['record', 'weather'].includes(taskMode())),
      keepAwake.want(isInUse && isRecording && keepsAwake),
      ...whileOnScreen.map((part) => part.want(isInUse)),
    ]);
  }

  async function tick() {
    readings.tick();
    recorder.tick();
    weather.refresh();
    // Quick settings can switch location without the app ever leaving the screen.
    if (!readings.hasFresh('fix')) await permissions.refresh('location');
    await Promise.all([apply(), barometer.revive()]);
  }

  /** Where nothing records off screen, the time away is left out of the track. */
  function pauseWhileAway() {
    const { backgroundTracking } = settings.state.getState();
    if (!isOnScreen()) {
      if (!backgroundTracking || location.state.getState().task === 'unavailable') recorder.pause();
    } else if (recorder.state.getState().phase === 'paused') {
      recorder.resume();
    }
  }

  async function onAppStateChange() {
    pauseWhileAway();
    readings.tick();
    recorder.tick();
    if (isOnScreen()) await Promise.all(['location', 'notifications'].map(permissions.refresh));
    await apply({ mayBeStalled: isOnScreen() });
    // Back on screen, the user may have allowed or refused Motion. Off it, the task renews a
    // silent barometer, but under a roof the task gets no fix and never runs.
    const mayBeSilent = isOnScreen()
      ? !readings.state.getState().pressure?.available
      : device.barometer.stopsOffScreen;
    if (mayBeSilent) await barometer.renew();
  }

  settings.state.subscribe(() => rootCount > 0 && apply());
  recorder.state.subscribe((next, last) => next.phase !== last.phase && apply());
  permissions.state.subscribe(
    (next, last) => next.location !== last.location && apply({ mayBeStalled: true }),
  );

  return {
    location,
    permissions,

    needGps(needs) {
      Object.assign(gpsNeeds, needs);
      apply();
    },

    /** For as long as the screens are mounted. Returns a function to call when they go. */
    attachScreens() {
      rootCount++;
      const stopListening = device.appState.onChange(onAppStateChange);
      onAppStateChange();
      return () => {
        rootCount--;
        stopListening();
        apply();
      };
    },

    /** Uses no timer on the way to the journal, since Android may have frozen them. */
    async onTaskFixes(fixes) {
      if (fixes.length) location.noteTaskFix(fixes.at(-1));
      // The weather watch's fixes are coarse, and a screen's watch has better ones.
      if (taskMode() !== 'weather' || !location.isWatching()) await onFixes(fixes);
      await Promise.all([apply(), barometer.revive()]);
      if (taskMode() === 'weather' && !readings.hasFresh('pressure')) await barometer.nextReading();
    },
  };
}
