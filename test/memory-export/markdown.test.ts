import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { escapeMarkdown } from '@/domain/memory-export/markdown';
import { photoPath } from '@/services/photos/paths';
import { CancellationError, createTask } from '@/services/task';

import { createSeededPhone, exportZip, LIBRARY_WITH_SECRETS } from './support';

const LIBRARY = {
  photos: [{ id: 'lake' }, { id: 'hill' }, { id: 'cake' }],
  timelines: [{ id: 'travel', name: 'Travel' }],
  days: [{ id: 'mia', title: 'Mia was born', date: '2026-05-21', occasion: 'birthday' }],
  entries: [
    { id: 'a', date: '2026-06-01', text: 'Picnic 野餐', photoIds: ['lake', 'hill'], dayId: 'mia' },
    { id: 'b', date: '2026-06-01', photoIds: ['cake'], timelineId: 'travel' },
    { id: 'c', date: '2025-12-31', text: 'Fireworks' },
  ],
};

test('writes one file for each year, and names photos by date', async () => {
  const { names, readText } = await exportZip(await createSeededPhone(LIBRARY));
  expect(names).toEqual([
    '2025.md',
    '2026.md',
    'photos/2026-06-01-01.jpg',
    'photos/2026-06-01-02.jpg',
    'photos/2026-06-01-03.jpg',
  ]);
  expect(await Promise.all(names.slice(2).map(readText))).toEqual(['lake', 'hill', 'cake']);
});

test('a memory has its date, timeline, Day, text and photos', async () => {
  const { readText } = await exportZip(await createSeededPhone(LIBRARY));
  expect((await readText('2026.md')).split('\n\n').slice(0, 5)).toEqual([
    '# 2026',
    expect.stringMatching(/^## Monday,? 1 June 2026$/),
    '> Default Timeline · Mia was born · 1 week 4 days',
    'Picnic 野餐',
    '![](photos/2026-06-01-01.jpg)',
  ]);
});

test('omits everything that is archived or trashed', async () => {
  const { readText } = await exportZip(await createSeededPhone(LIBRARY_WITH_SECRETS));
  expect((await readText('2026.md')).match(/Secret|Visible/g)).toEqual(['Visible', 'Visible']);
});

test('counts a missing photo and keeps the others', async () => {
  const phone = await createSeededPhone(LIBRARY);
  await phone.ports.files.remove(photoPath('lake'));
  const { missingPhotoCount, readText } = await exportZip(phone);
  expect(missingPhotoCount).toBe(1);
  expect(await readText('photos/2026-06-01-01.jpg')).toBe('hill');
});

test('a cancelled export leaves no file', async () => {
  const phone = await createSeededPhone(LIBRARY);
  await expect(exportZip(phone, createTask({ signal: AbortSignal.abort() }))).rejects.toThrow(
    CancellationError,
  );
  expect(await phone.ports.files.list('scratch')).toEqual([]);
});

test('a Markdown parser reads any escaped text back as the same plain text', () => {
  const parser = new MarkdownIt({ html: true });
  const syntax = fc.constantFrom(
    ...'\\`*_[]()<>&#|~!-+=:\n\t a1.',
    '<b>',
    '&amp;',
    '    ',
    '```',
    '---',
    '![a](b)',
    '1. ',
    '\r\n',
  );
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit: syntax }), (text) => {
      const html = parser.render(escapeMarkdown(text)).replace(/<\/?p>|<br>/g, '');
      expect(removeWhitespace(html)).toBe(removeWhitespace(parser.utils.escapeHtml(text)));
    }),
    { numRuns: 2000 },
  );
});
