export const TRASHED = {
  state: 'trashed',
  trashedFrom: 'active',
  trashedAt: '2027-01-07T12:00:00.000Z',
};

/** Exactly 30 days after `TRASHED.trashedAt`. */
export const EXPIRY_INSTANT = '2027-02-06T12:00:00.000Z';

export const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

export const TRASHED_ENTRY_WITH_PHOTO = {
  photos: [{ id: 'photo' }],
  entries: [{ ...TRASHED, id: 'entry', date: '2027-01-02', photoIds: ['photo'] }],
};

export function insertDraft(phone, key, photoIds) {
  const query = `INSERT INTO drafts (key, photoIds, form) VALUES (?, ?, '{}')`;
  return phone.library.write((tx) => tx.run(query, [key, JSON.stringify(photoIds)]));
}
