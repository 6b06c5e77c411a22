import Papa from 'papaparse';
import { VALLEY, walkFrom, withoutFix } from './routes.js';
import { PLATFORMS, openApp } from './user.js';

const PREPARED = 'Export prepared for sharing';
const rowsOf = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

describe('export', () => {
  test('the current readings can be shared while recording', async () => {
    const { phone, user } = await openApp({ platform: 'android' });
    await user.start(walkFrom(VALLEY));
    await user.open('Export');
    expect(user.text('Record a track to export it as GPX or CSV.')).toBeOnTheScreen();
    await user.tap('Share current readings');

    expect(phone.sharing.shared[0].text.split('\n')).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^Place: Zermatt/),
        'Horizontal accuracy: 5 m',
        'GPS altitude: 1620 m',
        'Speed: 5.4 km/h',
        'Light: 500 lux',
        'Battery: 80 %',
      ]),
    );
    expect(user.text(PREPARED)).toBeOnTheScreen();
    expect(user.button('Stop')).toBeEnabled();
  });

  test('the readings say when the GPS signal is lost', async () => {
    const { phone, user } = await openApp();
    phone.follow(withoutFix(VALLEY));
    await phone.wait(6);
    await user.open('Export');
    await user.tap('Share current readings');
    expect(phone.sharing.shared[0].text).toMatch(/\nGPS signal lost: .*\nPressure: 833/);
  });

  test('where the app had switched GPS off, the sheet and the readings say that it waits', async () => {
    const { phone, user } = await openApp();
    await user.record(walkFrom(VALLEY), 10);
    phone.follow(withoutFix(VALLEY));
    await phone.wait(10);
    await user.tap('Export');
    await phone.wait(1);
    phone.sharing.userCancels = true;
    await user.tap('Share current readings');
    expect(phone.sharing.shared[0].text).toMatch(/\nWaiting for GPS: no coordinates/);
    expect(user.text(/^Waiting for GPS.+no position/)).toBeOnTheScreen();

    phone.follow(walkFrom(VALLEY));
    await phone.wait(1);
    expect(user.text(/no position/)).toBeNull();
    await user.tap('Share current readings');
    expect(phone.sharing.shared[1].text).toMatch(/\nCoordinates: 46/);
  });

  test.each([
    ['Location permission needed', { permission: 'denied' }],
    ['Location is switched off', { isLocationOn: false }],
  ])('the readings say "%s", and do not blame the signal', async (reason, options) => {
    const { phone, user } = await openApp(options);
    await user.open('Export');
    await user.tap('Share current readings');
    expect(phone.sharing.shared[0].text).toContain(`\n${reason}: no coordinates`);
  });

  test('the readings have the corrected pressure, as the tile does', async () => {
    const { phone, user } = await openApp();
    const rawHpa = user.readNumber('Pressure');
    const { calibrate } = require('../commands/index.js');
    await phone.act(() => void calibrate({ knownAltM: VALLEY.altM, knownSeaLevelHpa: 1016 }));
    await user.open('Export');
    await user.tap('Share current readings');
    await phone.wait(1);
    expect(user.readNumber('Pressure')).toBeGreaterThan(rawHpa + 2);
    expect(phone.sharing.shared[0].text).toContain(
      `Pressure: ${user.read('Pressure').split(',')[0]}`,
    );
  });

  test('one of two tracks of one name, and all tracks, come out as CSV', async () => {
    const { phone, user } = await openApp();
    for (const durationS of [60, 20]) {
      await user.record(walkFrom(VALLEY), durationS);
      await user.tap('Rename');
      await phone.wait(1);
      await user.type('Name', '../Zürich #1');
      await user.tap('Save name');
      await user.goBack();
    }

    await user.open('Export');
    await user.tap(/Change/);
    await user.tap(/4 Jul 2026, \d\d:\d\d · Zermatt · 0\.09 km/);
    await user.tap('CSV');
    await user.open('Export');
    await user.tap('All tracks as CSV');

    const [one, all] = phone.sharing.shared;
    const [older, newer] = phone.database.query('SELECT pointCount FROM tracks ORDER BY key');
    expect(one).toMatchObject({ name: 'Zürich -1.csv', mimeType: 'text/csv' });
    expect(rowsOf(one)).toHaveLength(older.pointCount);
    expect(rowsOf(all)).toHaveLength(older.pointCount + newer.pointCount);
  });

  test('a failure is named, leaves no half file, and can be tried again', async () => {
    const { phone, user } = await openApp();
    await user.record(walkFrom(VALLEY), 20);
    await user.tap('Export');
    await phone.wait(1);

    phone.setDiskFull(true);
    await user.tap('GPX');
    expect(user.text('The export failed')).toBeOnTheScreen();
    expect(user.text(/space/)).toBeOnTheScreen();
    expect(phone.fileSystem.files.size).toBe(0);

    phone.setDiskFull(false);
    phone.sharing.isBroken = true;
    await user.tap('GPX');
    expect(user.text(/Failed to share the file/)).toBeOnTheScreen();

    phone.sharing.isBroken = false;
    await user.tap('GPX');
    expect(phone.sharing.shared[0].text.match(/<gpx /g)).toHaveLength(1);
  });

  test('backing out is not called a success, where the dialog tells of it', async () => {
    const { phone, user } = await openApp();
    phone.sharing.userCancels = true;
    await user.open('Export');
    await user.tap('Share current readings');
    expect(phone.sharing.shared).toHaveLength(1);
    expect(user.text(PREPARED)).toBeNull();
  });

  test.each(PLATFORMS)('a dialog that never answers blocks nothing on %s', async (platform) => {
    const { phone, user } = await openApp({ platform });
    await user.record(walkFrom(VALLEY), 20);
    await user.tap('Export');
    await phone.wait(1);
    phone.sharing.neverAnswers = true;
    await user.tap('GPX');
    await user.tap('GPX');
    await user.tap('Share current readings');
    expect(phone.sharing.shared).toHaveLength(2);
    expect(user.text(PREPARED)).toBeNull();

    phone.sharing.neverAnswers = false;
    await phone.wait(3);
    await user.tap('GPX');
    // Android refuses a second file while it waits for the first.
    expect(user.text(platform === 'ios' ? PREPARED : /Another share request/)).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  const FIELD = 'What should the app do next?';
  const IDEA = 'Please add a compass';

  test('takes 10 to 1,000 characters, and opens the mail composer with them', async () => {
    const { phone, user } = await openApp({ feedbackEmail: 'ideas@example.org' });
    await user.open('Feedback');
    for (const [length, isAllowed] of [
      [9, false],
      [10, true],
      [1000, true],
      [1001, false],
    ]) {
      await user.type(FIELD, 'x'.repeat(length));
      expect(user.text(new RegExp(`^${length} / 1000`))).toBeVisible();
      expect(user.button('Send').props.accessibilityState.disabled).toBe(!isAllowed);
    }

    await user.type(FIELD, '\u200b'.repeat(10));
    expect(user.button('Send')).toBeDisabled();

    await user.type(FIELD, IDEA);
    await user.tap('Send');
    expect(phone.mail.drafts).toMatchObject([{ recipients: ['ideas@example.org'], body: IDEA }]);
  });

  test.each(PLATFORMS)(
    'on %s, opens one draft, and outlives a cancel or hang',
    async (platform) => {
      const { phone, user } = await openApp({ platform });
      await user.open('Feedback');
      await user.type(FIELD, IDEA);
      const opened = () => phone.mail.drafts.length + phone.sharing.shared.length;

      phone.mail.userCancels = true;
      await user.doubleTap('Send');
      expect(opened()).toBe(1);
      expect(user.labelled(FIELD)).toHaveDisplayValue(IDEA);

      phone.mail.neverAnswers = true;
      await user.tap('Send');
      await phone.wait(2);
      await user.tap('Send');
      expect(opened()).toBe(2);
      await phone.wait(1);
      await user.tap('Send');
      expect(opened()).toBe(3);
    },
  );

  test('Send works at the first tap and closes the keyboard, or does without', async () => {
    const { phone, user } = await openApp();
    const { keyboard } = phone.reactNative;
    await user.open('Feedback');
    await user.type(FIELD, IDEA);
    for (const isStuck of [false, true]) {
      Object.assign(keyboard, { isOpen: true, isStuck });
      await user.tap('Send');
      expect(keyboard.isOpen).toBe(isStuck);
    }
    expect(phone.mail.drafts).toHaveLength(2);
  });

  test.each(PLATFORMS)(
    'falls back to Share on %s, and keeps the text if that fails',
    async (platform) => {
      const { phone, user } = await openApp({ platform, hasMailApp: false });
      await user.open('Feedback');
      await user.type(FIELD, IDEA);
      phone.sharing.isBroken = true;
      await user.tap('Send');
      expect(user.text('Feedback could not be sent')).toBeOnTheScreen();

      await user.goBack();
      await user.open('Feedback');
      phone.sharing.isBroken = false;
      await user.tap('Send');
      expect(phone.sharing.shared).toEqual([{ text: IDEA }]);
    },
  );
});
