const never = () => new Promise(() => {});

/** A killed process can call nothing, so its clean-up code must not reach the phone. */
function whileAlive(runtime, exports) {
  return Object.fromEntries(
    Object.entries(exports).map(([name, value]) => {
      if (typeof value === 'function' && /^[a-z]/.test(name) && name !== 'default') {
        return [name, (...args) => (runtime.isAlive ? value(...args) : never())];
      }
      return [name, value?.constructor === Object ? whileAlive(runtime, value) : value];
    }),
  );
}

/** Evaluates the app's entry file in a fresh module registry, as a new process does. */
export function startRuntime({ parts, replace, isHeadless }) {
  jest.resetModules();
  parts.reactNative.install();
  const library = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  const { createElement } = require('react');
  let Root;

  const runtime = {
    isAlive: true,
    /** Started for the task. Android counts it so, screen or not, until it finds it idle. */
    isHeadless,
    screen: null,
    act: library.act,
    fireEvent: library.fireEvent,
    showScreen() {
      runtime.screen = library.render(createElement(Root));
    },
    closeScreen() {
      runtime.screen?.unmount();
      runtime.screen = null;
    },
    end() {
      Object.keys(replace).forEach((path) => jest.dontMock(path));
      runtime.isAlive = false;
      runtime.closeScreen();
    },
  };

  const modules = Object.assign({}, ...Object.values(parts).map((part) => part.modules?.(runtime)));
  modules['expo/src/launch/registerRootComponent'] = { default: (component) => (Root = component) };
  for (const [name, exports] of Object.entries(modules)) {
    jest.doMock(name, () => ({ __esModule: true, ...whileAlive(runtime, exports) }));
  }
  for (const [path, factory] of Object.entries(replace)) jest.doMock(path, factory);
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );

  require('../../index.js');
  return runtime;
}
