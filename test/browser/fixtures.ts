import { test as base, expect, type Page } from '@playwright/test';

declare const dev;

function drive(page: Page) {
  const app = {
    /**
     * Starts the app past Welcome, on a clock that runs from `now`.
     * `knobs` presets the developer panel, such as `{ database: 'slow' }`.
     */
    async open(
      path = '/days',
      { now = '2027-01-07T12:00:00Z', seed = null, sample = null, settings = {}, knobs = {} } = {},
    ) {
      await page.clock.install({ time: new Date(now) });
      await page.addInitScript(
        ([settings, knobs]) => {
          if (localStorage.getItem('settings')) return;
          localStorage.setItem('settings', JSON.stringify({ onboarded: true, ...settings }));
          for (const [name, value] of Object.entries(knobs))
            localStorage.setItem(`dev.${name}`, JSON.stringify(value));
        },
        [settings, knobs],
      );
      await app.relaunch(path);
      if (sample) await page.evaluate((size) => dev.loadSample(size), sample);
      if (seed) await app.seed(seed);
    },
    /** A cold start on what is stored. */
    relaunch: (path = '/days') => page.goto(path),
    seed: (records) => page.evaluate((given) => dev.seed(given), records),
    button: (name) => page.getByRole('button', { name, exact: true }),
    radio: (name) => page.getByRole('radio', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    /** Text that can be seen, leaving out the screens under this one. */
    text: (words) => page.getByText(words).filter({ visible: true }),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    /** Sends the app to the background, or brings it back. */
    setVisible: (visible) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        visible ? 'visible' : 'hidden',
      ),
  };
  return app;
}

/** Any console error or uncaught exception fails the test. */
export const test = base.extend<{ app: ReturnType<typeof drive>; consoleErrors: string[] }>({
  async consoleErrors({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );
    await provide(errors);
  },
  async app({ page, consoleErrors }, provide) {
    await provide(drive(page));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
