import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';

export const DEFAULT_TIMELINE_PATH = `/timeline/${DEFAULT_TIMELINE_ID}`;

export const getEntryCard = (page, text) =>
  page.getByRole('button', { name: new RegExp(`\\d{4}, ${text}(,|$)`) });

export const getTimelineTile = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, \\d`) });
