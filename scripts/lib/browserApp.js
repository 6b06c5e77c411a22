import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { launchChromium } from './chromium.js';

// The first page load bundles the app.
const BUNDLING_MS = 300_000;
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
  return () => process.kill(-server.pid);
}

/** What a user can do on a page, by the words on the screen. */
function userOf(page) {
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  const tap = (name) => button(name).click();
  return {
    page,
    button,
    tap,
    see: (text, timeout) => page.getByText(text, { exact: true }).last().waitFor({ timeout }),
    back: () => page.getByLabel(/back$/i).last().click(),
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
    async install(options) {
      const context = await browser.newContext({ viewport: PHONE_SIZE, ...options });
      const page = await context.newPage();
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.message));
      await page.goto(`http://localhost:${port}`, { timeout: BUNDLING_MS });
      const user = userOf(page);
      await user.see('Why it needs your location', BUNDLING_MS);
      return { ...user, context, errors };
    },
    async stop() {
      await browser.close();
      stopServer();
    },
  };
}
