#!/usr/bin/env node
import { readFileSync } from 'node:fs';

import { program } from 'commander';

import { backUp, restore } from './commands/backupCommands.js';
import { closeRegistration, makeEditor, printResetLink } from './commands/memberCommands.js';
import { loadSettings } from './config/settings.js';
import { exitWithError } from './utils/exitWithError.js';

const { description, version } = JSON.parse(
    readFileSync(new URL('../package.json', import.meta.url))
);

const SETTINGS_HELP = `
Settings come from the environment, or from .env in the working folder:
  PORT, HOST     where to listen (5001, 127.0.0.1)
  DATA_DIR       the database, media and secret (./data)
  DATABASE_URL   use this PostgreSQL and not the embedded one
  PUBLIC_URL     the address that members open, for links in mail
  SMTP_URL       the mail server
docs/settings.md has the rest. Every command also works while the server runs.`;

const withSettings = (command) => (argument, options) => command(loadSettings(), argument, options);

program
    .name('youth-forum')
    .description(`${description}. With no command, runs the server.`)
    .version(version)
    .showHelpAfterError('Run youth-forum --help for the commands.')
    .addHelpText('after', SETTINGS_HELP);

program
    .command('reset-link <email>')
    .description('print a link with which a member sets a new password')
    .action(withSettings(printResetLink));

program
    .command('make-editor <email>')
    .description('make a member an editor')
    .action(withSettings(makeEditor));

program
    .command('invitation-only')
    .description('close registration to all who have no invitation')
    .action(withSettings(closeRegistration));

program
    .command('backup <file>')
    .description('write the database and media to one .tar.gz file')
    .option('--replace', 'write over the file if it exists')
    .action(withSettings(backUp));

program
    .command('restore <file>')
    .description('load a backup into DATA_DIR, and DATABASE_URL if that is set')
    .option('--replace', 'erase the forum that is already there')
    .action(withSettings(restore));

if (process.argv.length > 2) await program.parseAsync().catch(exitWithError);
else await import('./server.js');
