import { createPhone } from './phone/index.js';
import { standingAt, VALLEY } from './routes.js';

// Long enough for a sheet or a toast to slide in or out, and for a fix to arrive.
const MOMENT_S = 1;
const DOUBLE_TAP_MS = 300;

export const PLATFORMS = ['ios', 'android'];

let openPhone = null;
let complaints = [];

// Anything that the app or React logs as a problem fails the test.
beforeEach(() => {
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
});

afterEach(() => {
  openPhone?.dispose();
  openPhone = null;
  expect(takeComplaints()).toEqual([]);
});

/** What has been logged so far, for a test that expects it. */
export const takeComplaints = () => complaints.splice(0);

/** Someone holding `phone`, who finds things by their text, role and label. */
function createUser(phone) {
  const screen = () => phone.runtime().screen;
  const fire = async (element, event, ...details) => {
    await phone.act(() => void phone.runtime().fireEvent(element, event, ...details));
    await phone.act(() => {});
    await phone.answerPrompts();
  };
  // A dialog or a sheet covers what is behind it, and comes later in the tree.
  const topmost = (role, name) => screen().getAllByRole(role, { name }).at(-1);
  const { keyboard } = phone.reactNative;
  // Unless told otherwise, a scroll view spends a tap on closing the keyboard.
  const isTakenByKeyboard = ({ type, props, parent }) =>
    keyboard.isOpen &&
    ((type === 'RCTScrollView' && !props.keyboardShouldPersistTaps) ||
      Boolean(parent && isTakenByKeyboard(parent)));

  const user = {
    screen,
    fire,
    button: (name) => topmost('button', name),
    text: (text) => screen().queryAllByText(text).at(-1) ?? null,
    labelled: (label) => screen().queryAllByLabelText(label).at(-1) ?? null,

    /** What a screen reader says of a tile or a figure, after its title. */
    read(title) {
      const { props } = screen()
        .getAllByLabelText(new RegExp(`^${title.replace(/[()]/g, '\\$&')}: `))
        .at(-1);
      return (props['aria-label'] ?? props.accessibilityLabel).slice(title.length + 2);
    },
    readNumber: (title) => parseFloat(user.read(title).replace('−', '-')),
    readSeconds: (title) =>
      user
        .read(title)
        .split(':')
        .reduce((seconds, part) => seconds * 60 + Number(part), 0),

    async tap(name) {
      const button = user.button(name);
      expect(button).toBeEnabled();
      if (isTakenByKeyboard(button)) keyboard.isOpen = keyboard.isStuck;
      else await fire(button, 'press');
    },

    /** Two taps on one spot. `findNext` gives what is under the finger after the first. */
    async doubleTap(name, findNext = () => user.button(name)) {
      const tapAt = (timestamp) => ({ nativeEvent: { pageX: 180, pageY: 320, timestamp } });
      await phone.wait(MOMENT_S);
      const firstMs = Date.now();
      await fire(user.button(name), 'press', tapAt(firstMs));
      await fire(findNext(), 'press', tapAt(firstMs + DOUBLE_TAP_MS));
    },
    choose: (name) => fire(topmost('radio', name), 'press'),
    flip: (name) => fire(user.labelled(name), 'valueChange'),
    // Gestures are recognised natively, so this is the recogniser's report.
    swipeLeft: (row) => fire(row, 'swipeableWillOpen'),
    type: (label, text) => fire(user.labelled(label), 'changeText', text),

    async open(menuEntry) {
      await user.tap('Menu');
      await phone.wait(MOMENT_S);
      await user.tap(menuEntry);
      await phone.wait(MOMENT_S);
    },

    /** From the Dashboard to Settings and back. */
    async flipSetting(name) {
      await user.open('Settings');
      await user.flip(name);
      await user.goBack();
    },

    /** The system's back gesture. */
    async goBack() {
      const top = screen()
        .UNSAFE_root.findAll(({ type }) => type === 'RNSScreen')
        .at(-1);
      await phone.act(() => top.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
    },

    /** Starts a track at the first sample, and sets off along the rest. */
    async start(samples) {
      const route = samples[Symbol.iterator]();
      phone.follow([route.next().value]);
      await phone.wait(MOMENT_S);
      await user.tap('Start');
      phone.follow(route);
    },

    /** Locks the screen for a while, and comes back. */
    async pocket(durationS, options) {
      await phone.lock();
      await phone.wait(durationS, options);
      await phone.unlock();
    },

    async stopAndSave() {
      await user.tap('Stop');
      await user.tap('Stop and save');
      await phone.wait(MOMENT_S);
    },

    /** Ends on the new track's detail screen. */
    async record(samples, durationS) {
      await user.start(samples);
      await phone.wait(durationS);
      await user.stopAndSave();
    },
  };
  return user;
}

/** The times of the fixes that have reached the database, in the order written. */
export const storedFixTimes = (phone) =>
  phone.database
    .query('SELECT timeMs FROM journal WHERE lat IS NOT NULL ORDER BY trackKey, position')
    .map(({ timeMs }) => timeMs);

/** A phone with the app freshly installed and not yet opened. See `createPhone` for options. */
export function installApp({ route = standingAt(VALLEY), ...options } = {}) {
  openPhone?.dispose();
  openPhone = createPhone(options);
  openPhone.follow(route);
  return { phone: openPhone, user: createUser(openPhone) };
}

/** The same, opened and taken past the welcome screen to a Dashboard that has had its readings. */
export async function openApp(options) {
  const { phone, user } = installApp(options);
  await phone.launch();
  await user.tap('Continue');
  await phone.wait(2 * MOMENT_S);
  return { phone, user };
}
