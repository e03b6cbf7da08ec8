import { isIsoDate, type IsoDate } from '@/domain/calendar/iso-date';

// `DateTime` is left out: editors overwrite it with the time of the last change.
const CAPTURE_TIME_TAGS = ['DateTimeOriginal', 'DateTimeDigitized'];

/** EXIF stores the camera's wall-clock time, so its date is the local day of the capture. */
export function parseCaptureDate(exif: Readonly<Record<string, unknown>>): IsoDate | null {
  const dates = CAPTURE_TIME_TAGS.map((tag) =>
    String(exif[tag]).slice(0, 10).replace(/[:/]/g, '-'),
  );
  return dates.find(isIsoDate) ?? null;
}
