import { CAPTURE_TIMEOUT_MS, saveCard, shareCard } from '@/services/cards/export';
import { createSeededPhone } from '@/test/support/phone';

const DAY = { kind: 'day', id: 'day' };
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9]);

const captureCard = async () => JPEG_BYTES.toString('base64');

function createPhoneWithDay(dayFields = {}) {
  return createSeededPhone({
    photos: [{ id: 'not-downloaded' }],
    days: [{ id: DAY.id, title: 'Trip', date: '2027-01-17', ...dayFields }],
  });
}

test('saveCard adds the captured bytes to the album', async () => {
  const phone = await createPhoneWithDay();
  expect(await saveCard(phone, DAY, captureCard)).toBe('saved');
  expect(phone.ports.photoAlbum.savedImages).toEqual([JPEG_BYTES]);
});

test('saveCard removes its temporary file when the album rejects', async () => {
  const phone = await createPhoneWithDay();
  jest.spyOn(phone.ports.photoAlbum, 'saveImage').mockRejectedValue(new Error('ENOSPC'));
  await expect(saveCard(phone, DAY, captureCard)).rejects.toThrow('ENOSPC');
  expect(await phone.ports.files.list('scratch')).toEqual([]);
});

test('saveCard captures nothing when access is denied', async () => {
  const phone = await createPhoneWithDay();
  phone.ports.photoAlbum.access = 'denied';
  const captureSpy = jest.fn(captureCard);
  expect(await saveCard(phone, DAY, captureSpy)).toBe('denied');
  expect(captureSpy).not.toHaveBeenCalled();
});

test('shareCard shares a JPEG without photo access', async () => {
  const phone = await createPhoneWithDay();
  phone.ports.photoAlbum.access = 'denied';
  await shareCard(phone, DAY, captureCard);
  expect(phone.ports.sharing.shared).toEqual([
    { path: expect.stringMatching(/\.jpg$/), mimeType: 'image/jpeg', uti: 'public.jpeg' },
  ]);
});

test('a card whose photo is not on the device is refused', async () => {
  const phone = await createPhoneWithDay({ coverImageId: 'not-downloaded' });
  await expect(shareCard(phone, DAY, captureCard)).rejects.toThrow('studio.photoMissing');
});

test('a capture that never completes times out', async () => {
  const phone = await createPhoneWithDay();
  const captureForever = () => new Promise(() => phone.ports.clock.advance(CAPTURE_TIMEOUT_MS));
  await expect(shareCard(phone, DAY, captureForever)).rejects.toThrow('studio.captureFailed');
});

describe('with Archive Lock on', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDay({ state: 'archived' });
    await phone.lock.enable();
  });

  test('a locked item is never rendered', async () => {
    const captureSpy = jest.fn(captureCard);
    await expect(shareCard(phone, DAY, captureSpy)).rejects.toThrow('lock.itemLocked');
    expect(captureSpy).not.toHaveBeenCalled();
  });

  test('a relock during the capture cancels the share', async () => {
    await phone.lock.unlock();
    function relockAndCapture() {
      phone.lock.relock();
      return captureCard();
    }
    await expect(shareCard(phone, DAY, relockAndCapture)).rejects.toThrow('lock.itemLocked');
    expect(phone.ports.sharing.shared).toEqual([]);
  });
});
