import { expect, test } from './fixtures';

const ROSE_IN_DARK_SCHEME = 'rgb(255, 157, 185)';

function openFirstLaunch(app) {
  return app.open('/', {
    settings: { onboarded: false },
    knobs: { notificationPermission: 'undetermined' },
  });
}

async function advanceToLastStep(app) {
  await app.button('Get started').click();
  await app.button('Continue').click();
  await app.button('Continue').click();
  await expect(app.text('Never miss the day')).toBeVisible();
}

test('Welcome ends at Days, and its choices persist across a relaunch', async ({ app, page }) => {
  await openFirstLaunch(app);
  await app.button('Get started').click();
  await expect(page.getByRole('radio')).toHaveCount(8);
  await app.radio('Rose').click();
  await app.button('Continue').click();
  await app.radio('Dark').click();
  await expect(app.button('Continue')).toHaveCSS('background-color', ROSE_IN_DARK_SCHEME);
  await app.button('Continue').click();
  await app.button('Continue').click();
  await expect(app.text('Add your first day')).toBeVisible();

  await app.relaunch('/');
  await app.openTab('Settings');
  await expect(app.radio('Rose')).toBeChecked();
  await expect(app.radio('Dark')).toBeChecked();
});

test('only the last Welcome step requests notification permission', async ({ app, page }) => {
  const getPermission = () => page.evaluate('dev.ports.notifier.getPermission()');
  await openFirstLaunch(app);
  await advanceToLastStep(app);
  expect(await getPermission()).toBe('undetermined');
  await app.button('Continue').click();
  await expect.poll(getPermission).toBe('granted');
});

test('Welcome finishes when the permission request fails', async ({ app, page }) => {
  await openFirstLaunch(app);
  await advanceToLastStep(app);
  await page.evaluate(
    'void (dev.ports.notifier.requestPermission = () => Promise.reject(new Error("Unavailable")))',
  );
  await app.button('Continue').click();
  await expect(app.text('Add your first day')).toBeVisible();
});
