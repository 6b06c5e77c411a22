import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { launchChromium } from './chromium.js';

// Only so that a hang ends: the first page load bundles the app, and the machine may be busy.
const TIMEOUTS_MS = { load: 600_000, step: 120_000 };
// Two quicker taps on one spot count as one.
const BETWEEN_TAPS_MS = 550;
const PHONE_SIZE = { width: 390, height: 844 };

async function freePort() {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function serve(script, port) {
  const server = spawn('npm', ['run', script, '--', '--port', port], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => text.includes('Waiting on') && resolve());
    server.on('exit', (code) => reject(new Error(`npm run ${script} ended with ${code}`)));
  });
  const stop = () => process.kill(-server.pid);
  // Ctrl-C does not reach a process group of its own.
  process.once('exit', stop);
  return () => process.off('exit', stop) && stop();
}

/** What a user can do on a page, by the words on the screen. */
export function userOf(page) {
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  async function click(locator) {
    await page.waitForTimeout(BETWEEN_TAPS_MS);
    await locator.click();
  }
  const tap = (name) => click(button(name));
  return {
    page,
    button,
    click,
    tap,
    see: (text) => page.getByText(text, { exact: true }).last().waitFor(),
    back: () => click(page.getByLabel(/back$/i).last()),
    /** Waits until the recording's timer shows at least this time. */
    recordFor: (leastS) =>
      page.waitForFunction(
        (least) => {
          const time = document.querySelector('[aria-label^="Time: "]')?.ariaLabel.slice(6) ?? '';
          return time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) >= least;
        },
        leastS,
        { timeout: TIMEOUTS_MS.step + 1000 * leastS },
      ),
    async openFromMenu(name) {
      await tap('Menu');
      await tap(name);
    },
  };
}

/** Runs `npm run demo` or `npm run web` beside Chromium. Each `install` is a new, empty profile. */
export async function startBrowserApp(script) {
  const port = await freePort();
  const browser = await launchChromium();
  const stopServer = await serve(script, port);
  return {
    async install({ query = '', ...options } = {}) {
      const context = await browser.newContext({ viewport: PHONE_SIZE, ...options });
      context.setDefaultTimeout(TIMEOUTS_MS.load);
      const page = await context.newPage();
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.message));
      await page.goto(`http://localhost:${port}/${query}`);
      const user = userOf(page);
      await user.see('Why it needs your location');
      context.setDefaultTimeout(TIMEOUTS_MS.step);
      return { ...user, context, errors };
    },
    async stop() {
      await browser.close();
      stopServer();
    },
  };
}
