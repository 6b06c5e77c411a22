import Papa from 'papaparse';
import { VALLEY, walkFrom } from './routes.js';
import { PLATFORMS, openApp } from './user.js';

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
        'Altitude: 1620 m',
        'Speed: 5.4 km/h',
        'Light: 500 lux',
        'Battery: 80 %',
      ]),
    );
    expect(user.text('Exported')).toBeOnTheScreen();
    expect(user.button('Stop')).toBeEnabled();
  });

  test('a chosen track, and all tracks, come out as CSV', async () => {
    const { phone, user } = await openApp();
    await user.record(walkFrom(VALLEY), 40);
    await user.tap('Rename');
    await phone.wait(1);
    await user.type('Name', '../Zürich #1');
    await user.tap('Save name');
    await user.goBack();
    await user.record(walkFrom(VALLEY), 20);
    await user.goBack();

    await user.open('Export');
    await user.tap(/Choose another track/);
    await user.tap(/Zürich/);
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

  test('backing out of the share dialog is not called a success', async () => {
    const { phone, user } = await openApp();
    phone.sharing.userCancels = true;
    await user.open('Export');
    await user.tap('Share current readings');
    expect(phone.sharing.shared).toHaveLength(1);
    expect(user.text('Exported')).toBeNull();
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

    await user.type(FIELD, IDEA);
    await user.tap('Send');
    expect(phone.mail.drafts).toMatchObject([{ recipients: ['ideas@example.org'], body: IDEA }]);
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
