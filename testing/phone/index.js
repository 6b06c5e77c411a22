import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND_MS } from '../../utils/time.js';
import { createAsyncStorage } from './asyncStorage.js';
import { createBackGesture } from './backGesture.js';
import { createBattery } from './battery.js';
import { createClipboard } from './clipboard.js';
import { installClock } from './clock.js';
import { createConstants } from './constants.js';
import { createFileSystem } from './fileSystem.js';
import { createFonts } from './fonts.js';
import { createFrames } from './frames.js';
import { createKeepAwake } from './keepAwake.js';
import { createLocation } from './location.js';
import { createLocationPermission } from './locationPermission.js';
import { createMailComposer } from './mailComposer.js';
import { createMaps } from './maps.js';
import { createNotifications } from './notifications.js';
import { createReactNative } from './reactNative.js';
import { startRuntime } from './runtime.js';
import { createSensors } from './sensors.js';
import { createSharing } from './sharing.js';
import { createSqlite } from './sqlite.js';
import { createSystem } from './system.js';
import { createTaskManager } from './taskManager.js';

const START_MS = Date.UTC(2026, 6, 4, 9);

/**
 * A simulated iPhone or Android phone with the app installed. Only native modules are replaced;
 * each stand-in's file lists the options that it takes. `replace` swaps further modules: it
 * maps a resolved path to a factory, as for `jest.mock`.
 */
export function createPhone({ platform = 'ios', replace = {}, ...options } = {}) {
  const system = createSystem(platform);
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  let runtime = null;
  let runtimeCount = 0;
  let route = [].values();
  let sample = {};

  const clock = installClock(START_MS, () => {
    if (system.isInFront() || parts.taskManager.keepsTimersRunning()) return true;
    return !system.isAndroid && parts.location.keepsAppAwake();
  });

  // Each stand-in is given the ones made before it.
  const parts = {};
  const context = { hasAndroidMapsKey: true, ...options, system, clock, folder, wake, hasScreen };
  context.runtime = () => runtime;
  for (const [name, create] of Object.entries({
    taskManager: createTaskManager,
    notifications: createNotifications,
    locationPermission: createLocationPermission,
    location: createLocation,
    sensors: createSensors,
    battery: createBattery,
    keepAwake: createKeepAwake,
    database: createSqlite,
    asyncStorage: createAsyncStorage,
    fileSystem: createFileSystem,
    sharing: createSharing,
    mail: createMailComposer,
    clipboard: createClipboard,
    constants: createConstants,
    splash: createFonts,
    frames: createFrames,
    maps: createMaps,
    backGesture: createBackGesture,
    reactNative: createReactNative,
  })) {
    parts[name] = create({ ...context, ...parts });
  }

  function hasScreen() {
    return Boolean(runtime?.screen);
  }

  function wake({ isHeadless = true } = {}) {
    if (runtime) return;
    system.emit('start');
    runtime = startRuntime({ parts, replace, isHeadless });
    runtimeCount++;
  }

  function endRuntime() {
    runtime?.end();
    runtime = null;
    system.emit('end');
    clock.dropTimers();
  }

  /** Does something to the phone, and lets the app do all that it can before time passes. */
  async function act(action) {
    const settle = async () => {
      await action();
      await clock.settle();
    };
    // React notes a stack for every element, which would take much of the tests' time.
    // Set STACKS=1 to see where the app threw.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = process.env.STACKS ? stackTraceLimit : 0;
    try {
      await (hasScreen() ? runtime.act(settle) : settle());
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  }

  function step(stepS) {
    clock.advance(stepS * SECOND_MS);
    if (parts.taskManager.isFoundIdle() && runtime?.isHeadless) {
      if (hasScreen()) runtime.isHeadless = false;
      else endRuntime();
    }
    const next = route.next();
    sample = next.done ? { ...sample, speedMs: 0 } : next.value;
    system.emit('second', { ...sample, timeMs: Date.now() });
  }

  const phone = {
    ...parts,
    platform,
    prompts: system.prompts,
    act,
    /** The app's current runtime: its `screen`, and the testing library that drew it. */
    runtime: () => runtime,
    /** How often the bundle has been loaded. */
    runtimeCount: () => runtimeCount,

    /** From now on the hardware senses these samples, one a step, and then rests at the last. */
    follow(samples) {
      route = samples[Symbol.iterator]();
    },

    /** Lets time pass. Hours go by sooner with a `stepS`: one sample and one tick in that time. */
    async wait(durationS, { stepS = 1 } = {}) {
      for (let waitedS = 0; waitedS < durationS; waitedS += stepS) await act(() => step(stepS));
    },

    async answerPrompts() {
      while (system.openPrompts > 0) await phone.wait(1);
    },

    /**
     * Opens the app. A runtime that is already alive for the task gets the screen. iOS mounts the
     * screens also when it connects the scene `inBackground`.
     */
    async launch({ inBackground = false } = {}) {
      if (!inBackground) await phone.unlock();
      wake({ isHeadless: false });
      parts.taskManager.executeHeld();
      runtime.showScreen();
      await act(() => {});
      await act(() => {});
      await phone.answerPrompts();
    },

    /** iOS only: a scene that comes back mounts a second root, and only then drops the first. */
    async reconnectScene() {
      const oldScreen = runtime.screen;
      await phone.launch();
      await act(() => oldScreen.unmount());
    },

    /**
     * Ends the process at once. With `taskSurvives` the system goes on delivering to the task:
     * Android in a fresh runtime with no screen, and iOS to a queue for the next launch.
     */
    kill({ taskSurvives = false } = {}) {
      endRuntime();
      system.setAppState('background');
      parts.location.endProcess({ taskSurvives });
    },

    async restart() {
      phone.kill();
      await phone.launch();
    },

    /** Android only: the screen is destroyed, and the foreground service keeps the process. */
    async swipeFromRecents() {
      await phone.lock();
      await act(() => system.emit('screenDestroyed'));
      runtime.closeScreen();
      await act(() => {});
    },

    async lock() {
      if (!system.isAndroid) await act(() => system.setAppState('inactive'));
      await act(() => system.setAppState('background'));
    },
    unlock: () => act(() => system.setAppState('active')),

    isUsingHardware: () =>
      parts.location.isGpsOn() ||
      parts.sensors.areOn() ||
      Date.now() - parts.battery.lastReadMs <= SECOND_MS,

    setDiskFull(isFull) {
      system.isDiskFull = isFull;
      system.emit('disk');
    },

    dispose() {
      phone.kill();
      parts.database.unlock();
      clock.uninstall();
      rmSync(folder, { recursive: true });
    },
  };
  return phone;
}
