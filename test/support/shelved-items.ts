const SHELVES = [
  { state: 'archived' },
  { state: 'trashed', trashedFrom: 'active', trashedAt: '2027-01-07T00:00:00.000Z' },
];

/** A seed with one archived and one trashed item of each kind, all with these words and this date. */
export function shelvedItems(title, date) {
  return {
    days: SHELVES.map((shelf) => ({ ...shelf, title, date })),
    moments: SHELVES.map((shelf) => ({ ...shelf, title, targetAt: `${date}T12:00:00.000Z` })),
    entries: SHELVES.map((shelf) => ({ ...shelf, text: title, date })),
    goals: SHELVES.map((shelf) => ({ ...shelf, title, id: shelf.state })),
    checkIns: SHELVES.map((shelf) => ({ goalId: shelf.state, day: date })),
  };
}
