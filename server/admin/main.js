import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { program } from 'commander';
import { Refusal } from '../../rules/refusal.js';
import { withThousands } from '../../rules/text.js';
import { runCommand } from '../command.js';
import { openDatabase } from '../database/open.js';
import { databaseFile } from '../settings.js';
import { accountCommands } from './accounts.js';
import { backUp, restore } from './backup.js';
import { readText } from './csv.js';
import { importTable } from './importTable.js';
import { TABLES } from './tables.js';

const ACCOUNT_COMMANDS = {
  addStaff: ['add-staff <email> <store-id>', 'make a staff account'],
  moveStaff: ['move-staff <email> <store-id>', 'bind staff to another store'],
  disableStaff: ['disable-staff <email>', 'sign staff out and keep them out'],
  listStaff: ['list-staff', 'list the staff accounts'],
  resetPassword: ['reset-password <email>', 'give an account a new password'],
  unlinkMember: ['unlink-member <member-no>', 'free a member to link again'],
};

// npm runs scripts in the package's folder, not the one the path was typed in.
const typedPath = file =>
  resolve(
    (process.env.npm_lifecycle_event === 'admin' && process.env.INIT_CWD) || '',
    file,
  );

const print = lines => console.log(lines.join('\n'));

const withDatabase = async (work, { mayCreate } = {}) => {
  const file = databaseFile(process.env);
  // Otherwise a mistyped DATA_DIR would make empty backups that look fine.
  if (!mayCreate && !existsSync(file)) {
    throw new Refusal(`There is no database at ${file}. Check DATA_DIR.`);
  }
  const db = openDatabase(file, { waitMs: 30000 });
  try {
    print(await work(db));
  } finally {
    db.close();
  }
};

const progressEachSecond = () => {
  let shownAt = Date.now();
  return share => {
    if (Date.now() - shownAt >= 1000) {
      shownAt = Date.now();
      console.error(`${Math.floor(share * 100)}% read`);
    }
  };
};

const importFile = (name, file, { encoding, dryRun }) => {
  const text = readText(typedPath(file), encoding);
  const options = { dryRun, onProgress: progressEachSecond() };
  const work = db => {
    const { ignored, ...counts } = importTable(db, TABLES[name], text, options);
    const summary = Object.entries(counts)
      .map(([outcome, count]) => `${withThousands(count)} ${outcome}`)
      .join(', ');
    return [
      ...ignored.map(heading => `Ignored the column "${heading}".`),
      dryRun
        ? `Dry run of ${name}: ${summary}. Nothing was saved.`
        : `Imported ${name}: ${summary}.`,
    ];
  };
  return withDatabase(work, { mayCreate: true });
};

program
  .name('npm run admin --')
  .description('Works on the database under DATA_DIR (default ./data).')
  .showHelpAfterError();

for (const name of Object.keys(TABLES)) {
  program
    .command(`import-${name} <file>`)
    .description(`add and update ${name} from a CSV file`)
    .option('--dry-run', 'check and count, but save nothing')
    .option('--encoding <name>', 'such as shift_jis', 'utf-8')
    .action((file, options) => importFile(name, file, options));
}

for (const [method, [usage, description]] of Object.entries(ACCOUNT_COMMANDS)) {
  const command = program.command(usage).description(description);
  command.action(() =>
    withDatabase(db => accountCommands(db)[method](...command.args)),
  );
}

program
  .command('backup <file>')
  .description('copy everything to one file')
  .action(file => withDatabase(db => backUp(db, typedPath(file))));

program
  .command('restore <file>')
  .description('go back to a backup, with the server stopped')
  .action(file => print(restore(typedPath(file), databaseFile(process.env))));

runCommand(() => program.parseAsync());
