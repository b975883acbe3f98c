// Goes far past the limit named by its argument, and prints the refusal.
import { checkBackupSize } from '../../backup.js';
import { checked, conditionNote, freeText, name } from '../../fields.js';
import { checkRunningLimit } from '../../medicines.js';
import { newCustomSlot, slotsFrom } from '../../slots.js';
import { addCode } from '../../statement/scan.js';

const pasted = () => '薬'.repeat(5e6);

const scanOn = values => {
  let scan = null;
  for (let part = 0; ; part++) {
    scan = addCode(scan, { value: values(part) }, { seesSequence: false });
  }
};

const PAST = {
  'running medicines': () =>
    checkRunningLimit([], Array(1e5).fill({ endDate: null }), '2027-02-01'),
  'times a day': () => {
    const records = [];
    for (let minute = 10; minute < 60; minute++) {
      const slot = { id: `t${minute}`, label: '', time: `09:${minute}` };
      records.push(newCustomSlot(slotsFrom(records), slot));
    }
  },
  name: () => checked(name, pasted()),
  'free text': () => checked(freeText, pasted()),
  'condition note': () => checked(conditionNote, pasted()),
  'statement parts': () => scanOn(part => (part ? `2,${part}` : 'JAHISTC08,1')),
  'statement size': () =>
    scanOn(() => `JAHISTC08,1\r\n${'2,x\r\n'.repeat(2e4)}`),
  'backup size': () => checkBackupSize(2 ** 32),
};

try {
  PAST[process.argv[2]]();
} catch (refusal) {
  process.stdout.write(refusal.message);
}
