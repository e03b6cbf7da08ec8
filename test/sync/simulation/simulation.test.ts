import { chunks } from '@/domain/chunks';
import * as merge from '@/domain/sync/merge';

import { runSimulation } from './run';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUNS ?? 100);
const RUNS_PER_TEST = 25;

const listSeeds = (first, count) => Array.from({ length: count }, (_, index) => first + index);

for (const seeds of chunks(listSeeds(FIRST_SEED, RUN_COUNT), RUNS_PER_TEST)) {
  test(`three devices keep every invariant, seeds ${seeds[0]} to ${seeds.at(-1)}`, async () => {
    for (const seed of seeds) {
      expect({ seed, ...(await runSimulation(seed)) }).toEqual({ seed });
    }
  });
}

describe('the simulation detects a broken merge rule', () => {
  const { mergeVersions } = merge;
  const getStamp = ({ record, tombstone }) => record ?? tombstone;
  const selectLatest = (versions) =>
    versions.reduce((a, b) => (getStamp(b).updatedAt > getStamp(a).updatedAt ? b : a));

  const MUTANTS = [
    {
      defect: 'the local version always wins',
      expectedViolation: 'divergentRecords',
      merge: (_kind, versions) => ({ merged: versions[0], conflicts: [] }),
    },
    {
      defect: 'the state has no stamp of its own',
      expectedViolation: 'unarchivedItems',
      merge: (_kind, versions) => ({ merged: selectLatest(versions), conflicts: [] }),
    },
    {
      defect: 'fields have no stamps of their own',
      expectedViolation: 'lostEdits',
      merge: (_kind, versions) => ({ merged: selectLatest(versions), conflicts: [] }),
    },
    {
      defect: 'losing versions are dropped',
      expectedViolation: 'lostContent',
      merge: (...args) => ({ ...mergeVersions(...args), conflicts: [] }),
    },
    {
      defect: 'any record wins over a tombstone',
      expectedViolation: 'resurrectedRecords',
      merge(kind, versions, now) {
        const liveVersions = versions.filter(({ record }) => record);
        return mergeVersions(kind, liveVersions.length > 0 ? liveVersions : versions, now);
      },
    },
  ];

  async function findViolatingSeed(violation) {
    for (const seed of listSeeds(1, 100)) {
      if (violation in (await runSimulation(seed))) return seed;
    }
  }

  afterEach(() => jest.restoreAllMocks());

  test.each(MUTANTS)('$defect', async (mutant) => {
    jest.spyOn(merge, 'mergeVersions').mockImplementation(mutant.merge);
    expect(await findViolatingSeed(mutant.expectedViolation)).toBeDefined();
  });
});
