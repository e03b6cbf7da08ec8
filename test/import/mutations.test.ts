import fc from 'fast-check';

import { ImportError } from '@/domain/import/errors';
import { createPhone } from '@/test/support/phone';

import {
  buildCalendar,
  buildEvent,
  buildJournal,
  buildVCard,
  buildZip,
  LOOP_FILES,
  WINDOWS_TIME_ZONE,
} from './fixtures';
import { importContent } from './run-import';

const RUN_COUNT = Number(process.env.RUNS ?? 150);

const FORMATS = {
  vCard: {
    text:
      buildVCard('FN;QUOTED-PRINTABLE:Zo=C3=', '=AB', 'BDAY:--0229', 'a.X-ABDATE:2001-02-03') +
      buildVCard('N:Li;Wei', 'X-ALTBDAY;CALSCALE=chinese:007800070815'),
  },
  iCalendar: {
    text: buildCalendar(
      WINDOWS_TIME_ZONE,
      buildEvent('SUMMARY:A', 'DTSTART;TZID="Central Standard Time":20270710T090000'),
      buildEvent('SUMMARY:B', 'DTSTART:20210212', 'RRULE:RSCALE=CHINESE;FREQ=YEARLY;BYMONTH=1'),
    ),
  },
  CSV: {
    text: 'title,date,category,repeat,lunar\n"A, B",2027-02-06,Home,yearly,yes\nC,9 May,,,\n',
  },
  'Day One': {
    text: buildJournal({ text: '**A**\\.', timeZone: 'Asia/Seoul', photos: [{ md5: 'aa' }] }),
  },
  'Loop habits': { text: LOOP_FILES['Habits.csv'], zipPath: 'Habits.csv' },
  'Loop checkmarks': {
    text: LOOP_FILES['001 Stretch/Checkmarks.csv'],
    zipPath: '001 Stretch/Checkmarks.csv',
  },
};

const mutationArbitrary = fc.record({
  position: fc.nat(),
  deleteCount: fc.constantFrom(0, 1, 1, 2, 12, 10_000),
  insertion: fc.constantFrom(...'0129-";:,=\\\n\0{[ é😀', '', '9999', '\u0301'.repeat(900)),
});

function applyMutation(text, { position, deleteCount, insertion }) {
  const index = position % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

test.each(Object.keys(FORMATS))(
  'a mutated %s file is imported or rejected with a known cause',
  async (format) => {
    const { text, zipPath } = FORMATS[format];
    const services = await createPhone();
    const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(fc.noBias(mutationsArbitrary), async (mutations) => {
        const mutatedText = mutations.reduce(applyMutation, text);
        const content = zipPath
          ? await buildZip({ ...LOOP_FILES, [zipPath]: mutatedText })
          : mutatedText;

        await importContent(services, content).catch((error) => {
          if (!(error instanceof ImportError)) throw error;
        });
      }),
      { numRuns: RUN_COUNT },
    );

    const outbox = await services.library.all('SELECT id FROM outbox');
    expect(outbox.length).toBeGreaterThan(0);
  },
);
