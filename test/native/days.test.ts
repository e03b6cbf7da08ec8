import { describeEachPlatform, launchApp } from './rig';

describeEachPlatform((platform) => {
  test('dragging the handle of a Day reorders the list', async () => {
    const days = ['First', 'Second'].map((title) => ({ title, date: '2027-01-17' }));
    const app = await launchApp(platform, 'days', { seed: { days } });
    app.drag({ testID: 'drag-handle' }, { y: 140, holdMs: 100 });

    const rows = app.device.sqlite.query('SELECT title FROM days ORDER BY sortIndex');
    expect(rows).toEqual([{ title: 'Second' }, { title: 'First' }]);
  });
});
