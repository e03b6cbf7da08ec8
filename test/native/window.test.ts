import { SECOND_MS } from '@/constants/time';

import { describeEachPlatform, launchApp } from './rig';

const seed = {
  photos: [{ id: 'lake' }, { id: 'hill' }],
  entries: [{ id: 'picnic', date: '2026-06-01', text: 'Picnic', photoIds: ['lake', 'hill'] }],
};

const listLiveRegions = (app) =>
  app.listVisibleNodes().filter(({ props }) => props.accessibilityLiveRegion === 'polite');

describeEachPlatform((platform) => {
  test("an editor's failure notice lies above the keyboard", async () => {
    const app = await launchApp(platform, 'entries/new');
    app.device.sqlite.beforeStatement = (sql) => {
      if (/^\s*(INSERT|REPLACE)/.test(sql)) throw new Error('database or disk is full');
    };
    app.type('Memory', 'First snow');
    app.wait(3 * SECOND_MS);
    const { y, height } = app.getBounds(/draft/i);
    expect(app.device.keyboard.isVisible()).toBe(true);
    expect(y + height).toBeLessThan(app.device.keyboard.getTop());
  });

  test('text inputs carry no outline reset for the browser', async () => {
    const app = await launchApp(platform, 'days/new');
    expect(app.listVisibleNodes().some(({ props }) => props.outlineWidth === 0)).toBe(false);
  });
});

describe("Android's navigation buttons", () => {
  test('follow a change of colour scheme', async () => {
    const app = await launchApp('android', 'days');
    expect(app.device.display.navigationButtonStyle).toBe('dark');
    app.device.display.setSystemScheme('dark');
    app.wait(SECOND_MS);
    expect(app.device.display.navigationButtonStyle).toBe('light');
  });

  test('are light only while the photo viewer is open', async () => {
    const app = await launchApp('android', 'entries/picnic/photos/0', { seed });
    expect(app.device.display.navigationButtonStyle).toBe('light');
    app.goBack();
    expect(app.device.display.navigationButtonStyle).toBe('dark');
  });
});

describe("Android's live regions", () => {
  test('a text is a live region', async () => {
    const app = await launchApp('android', 'entries/picnic/photos/0', { seed });
    expect(listLiveRegions(app).map(app.getLabel)).toEqual(['1 of 2']);
  });

  // `ViewShadowNode.cpp` flattens a view whose only native property is its live region.
  test('a view that is a live region is not flattened', async () => {
    const app = await launchApp('android', 'cloud');
    expect(listLiveRegions(app).map(({ props }) => props.collapsable)).toEqual([false]);
  });
});
