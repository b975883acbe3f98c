import { Refusal } from '../rules/refusal.js';

const isForTheOperator = error =>
  error instanceof Refusal || error.syscall || error.name === 'SqliteError';

/** Runs a program. A failure that the operator can mend prints as one message. */
export const runCommand = async main => {
  // Everything written is health data or a secret.
  process.umask(0o077);
  try {
    await main();
  } catch (error) {
    console.error(isForTheOperator(error) ? error.message : error);
    process.exit(1);
  }
};

/** On Ctrl-C or SIGTERM, lets requests finish briefly, then closes the database. */
export const stopOnSignal = (server, db) => {
  const stop = () => {
    server.close(() => {
      db.close();
      process.exit(0);
    });
    setTimeout(() => server.closeAllConnections(), 1000);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
};
