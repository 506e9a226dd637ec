import { DISKS } from './support/disks';
import * as fc from 'fast-check';
import { LINKS, STARTS, Weeks } from './support/weeks';

const EVENTS = {
  editHere: 4,
  editThere: 4,
  addHere: 1,
  addThere: 2,
  renameHere: 1,
  deleteHere: 1,
  deleteThere: 1,
  moveThere: 2,
  revertThere: 2,
  oldZip: 2,
  looseFile: 2,
  update: 3,
  updateFromZip: 1,
  save: 3,
  failSave: 1,
  handOverZip: 1,
  link: 1,
  relaunch: 1,
};

const event = fc.tuple(
  fc.oneof(...Object.entries(EVENTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  fc.nat(59),
  fc.nat(59),
);

test.each(DISKS)(
  'random weeks on %s lose no version, misplace no file and leave no strays',
  (name, createDisk) =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...STARTS),
        fc.constantFrom(...LINKS),
        fc.array(event, { maxLength: 40, size: 'max' }),
        async (start, linked, events) => {
          const weeks = new Weeks(createDisk());
          await weeks.start(start, linked);
          for (const [kind, n, m] of events) await weeks[kind](n, m);
          await weeks.settle();
        },
      ),
      { seed: name.length, numRuns: Number(process.env.PROPERTY_RUNS ?? 400) / 10 },
    ),
  600_000,
);
