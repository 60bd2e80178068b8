import { Command } from 'commander';
import { readConfig, VARIABLES } from '../config.js';
import { PRODUCT } from '../product.js';
import { backUp } from './backup.js';
import { distribute } from './distribute.js';
import { moveToPostgres } from './moveToPostgres.js';
import { resetPassword } from './resetPassword.js';
import { announceRestore, restore } from './restore.js';
import { serve } from './serve.js';

const OWNER_ONLY = 0o077;

const variablesHelp = () =>
  Object.entries(VARIABLES).reduce(
    (help, [name, schema]) => `${help}\n  ${name.padEnd(17)}${schema.description}`,
    '\nEnvironment variables:',
  );

function buildProgram({ openDemo }) {
  const program = new Command('multi-store-pos')
    .description(`${PRODUCT.description}.\nWith no command, it serves the API and the app.`)
    .version(PRODUCT.version)
    .option('--port <number>', 'same as PORT')
    .option('--host <address>', 'same as HOST')
    .option('--data-dir <folder>', 'same as POS_DATA_DIR')
    .option('--demo', 'use a sample chain, kept apart from your data')
    .helpCommand(false)
    .showHelpAfterError('Run multi-store-pos --help for the commands and options.')
    .addHelpText('after', variablesHelp);

  /** A command's work takes the settings and its own arguments, and returns the lines to print. */
  const running =
    (work) =>
    async (...args) => {
      const { env } = process;
      const { port = env.PORT, host = env.HOST, dataDir = env.POS_DATA_DIR, demo } = program.opts();
      const config = readConfig({ ...env, PORT: port, HOST: host, POS_DATA_DIR: dataDir }, { demo });
      console.log((await work(config, ...args)).join('\n'));
    };

  program.action(running((config, { demo }) => serve(config, demo && openDemo)));
  program.command('backup [file]').description('copy the SQLite database, also while selling').action(running(backUp));
  program.command('restore <file>').description('put a SQLite backup back').action(running(restore));
  program
    .command('announce-restore')
    .description('after a PostgreSQL restore, make registers resend and resync')
    .action(running(announceRestore));
  program
    .command('reset-password')
    .description('give the organisation account a new password')
    .option('--stdin', 'read the password from standard input, instead of making one')
    .action(running(resetPassword));
  program
    .command('move-to-postgres')
    .description('move the chain from SQLite to the empty database at DATABASE_URL')
    .action(running(moveToPostgres));
  program
    .command('distribute')
    .description('spread the store tables over the Citus cluster at DATABASE_URL')
    .action(running(distribute));
  return program;
}

export async function runCommand(parts) {
  // The database and its backups hold customers' details.
  process.umask(OWNER_ONLY);
  try {
    await buildProgram(parts).parseAsync();
  } catch (error) {
    console.error(process.env.POS_LOG_LEVEL === 'debug' ? error.stack : `multi-store-pos: ${error.message}`);
    process.exit(1);
  }
}
