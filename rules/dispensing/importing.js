// The one way by which a dispensing, scanned or published, enters a notebook.
// A dispensing is { id, source, pharmacyId, pharmacyName, prescriberName,
// dispensedOn, lines }, and a line is an entry with an id.
import { medicinesFrom } from '../medicines.js';
import { dispensingRecord } from '../records.js';
import { writesOf } from './lineRecords.js';
import { placeLines } from './placement.js';

const isDuplicate = ({ copy }) => copy?.state === 'duplicate';

const withWrites = (records, writes) => [
  ...new Map(
    [...records, ...writes.flatMap(write => write.records)].map(record => [
      record.id,
      record,
    ]),
  ).values(),
];

const importOne = (dispensing, view, answers) => {
  const placements = placeLines(dispensing, view, answers);
  const writes = placements.map(placement => ({
    ...writesOf(placement, dispensing, view),
    isChosen: isDuplicate(placement) || placement.kind === 'change',
  }));
  const record = dispensingRecord(dispensing.id, {
    ...dispensing,
    importedAt: view.now,
    lines: writes.map(({ medicineId }, n) => ({
      name: placements[n].line.name,
      medicineId,
    })),
  });
  // Written last, its absence shows that an import was cut short.
  return { placements, writes: [...writes, { records: [record] }] };
};

/**
 * What importing some dispensings, oldest first, would do. `view` is the
 * notebook as { records, dispensings, days, taken, today, now }, and `answers`
 * is { replace, from: { [question's key]: date } }. Gives:
 *   previews    each { dispensing, placements }
 *   duplicates  the placements whose line the notebook already holds
 *   unanswered  the placements that still need a date
 *   writes      each { records, isChosen }, to be saved in this order
 *   medicines   the notebook's medicines afterwards
 */
export const planImport = (dispensings, view, answers = {}) => {
  let { records } = view;
  const writes = [];
  const previews = dispensings.map(dispensing => {
    const medicines = medicinesFrom(records);
    const step = importOne(dispensing, { ...view, medicines }, answers);
    writes.push(...step.writes);
    records = withWrites(records, step.writes);
    return { dispensing, placements: step.placements };
  });
  const placements = previews.flatMap(preview => preview.placements);
  return {
    previews,
    duplicates: placements.filter(isDuplicate),
    unanswered: placements.filter(one => one.question?.isAnswered === false),
    writes,
    medicines: medicinesFrom(records),
  };
};

/** Whether a published dispensing is in the notebook, and no withdrawal of another has taken its courses. */
export const isImported = ({ id }, view) => {
  const recordOf = wanted => view.dispensings.find(one => one.id === wanted);
  const isOrphan = ({ medicineId }) =>
    recordOf(view.medicines.find(one => one.id === medicineId)?.dispensingId)
      ?.withdrawn;
  return Boolean(recordOf(id)) && !recordOf(id).lines.some(isOrphan);
};
