import { CancellationError, createTask } from '@/services/task';
import { pickAndStagePhotos } from '@/services/timeline/photo-import';
import { createPhone } from '@/test/support/phone';
import { writeTempFile } from '@/test/support/scratch';

let device;
beforeEach(async () => {
  device = await createPhone();
  const picture = { uri: writeTempFile('pixels', 'picture.jpg'), fileName: null, takenOn: null };
  device.ports.pictures.nextPick = Array(4).fill(picture);
});

test('cancelling halfway deletes the photos that were copied', async () => {
  const controller = new AbortController();
  const onProgress = (percent) => percent === 50 && controller.abort();
  const task = createTask({ signal: controller.signal, onProgress });

  await expect(pickAndStagePhotos(device, 200, task)).rejects.toThrow(CancellationError);
  expect(await device.ports.files.list('photos')).toEqual([]);
});

test('pictures beyond the limit are counted and not copied', async () => {
  expect(await pickAndStagePhotos(device, 3, createTask())).toMatchObject({ excessCount: 1 });
  expect(await device.ports.files.list('photos')).toHaveLength(3);
});

test('a full disk is reported as such, and not as unreadable photos', async () => {
  device.ports.pictures.writeJpeg = () => Promise.reject(new Error('ENOSPC'));
  await expect(pickAndStagePhotos(device, 200, createTask())).rejects.toThrow('ENOSPC');
});
