import { describeEachPlatform, launchApp } from './rig';

const seed = { days: [{ id: 'trip', title: 'Trip', date: '2027-01-17' }] };

/** Removes the reported errors, which would otherwise fail the test. */
function takeErrors({ device: { errors } }) {
  const text = [...errors].join('\n');
  errors.clear();
  return text;
}

const appendToBundle = (code) => (source) => `${source}\n${code}`;

describeEachPlatform((platform) => {
  test('reports toSorted, which Hermes lacks', async () => {
    const editBundle = (source) => source.replaceAll('].sort(', '].toSorted(');
    const app = await launchApp(platform, 'days', { seed, editBundle });
    expect(takeErrors(app)).toMatch(/toSorted is not a function/);
  });

  test('reports a plain function that a worklet calls', async () => {
    // Without its hash, Reanimated's `withSpring` is a function that lacks the 'worklet' directive.
    const editBundle = (source) => source.replace(/\w+_springTs\d+\.__workletHash = \d+;/g, '');
    const app = await launchApp(platform, 'days', { seed, editBundle });
    app.drag(/^Trip, /, { x: -250 });
    expect(takeErrors(app)).toMatch(/synchronously call a Remote Function/);
  });

  test('reports an undoubled native method, even when the app catches the error', async () => {
    const editBundle = appendToBundle('try { expo.modules.ExpoHaptics.buzz(); } catch {}');
    const app = await launchApp(platform, 'days', { editBundle });
    expect(takeErrors(app)).toMatch(/ExpoHaptics.buzz has no double/);
  });

  test('reports a programming error that the app catches and shows', async () => {
    const editBundle = appendToBundle('delete globalThis.atob;');
    const app = await launchApp(platform, 'studio/day/trip', { seed, editBundle });
    app.tap('Save to Photos');
    expect(takeErrors(app)).toMatch(/atob is not defined/);
  });

  test('reports a warning', async () => {
    const editBundle = appendToBundle("console.warn('Planted warning');");
    const app = await launchApp(platform, 'days', { editBundle });
    expect(takeErrors(app)).toBe('Planted warning');
  });
});
