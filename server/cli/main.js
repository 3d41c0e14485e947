#!/usr/bin/env node
import { Command } from 'commander';
import { backUp, restore } from '../alerts/backup.js';
import { explain } from '../errors.js';
import { check } from './check/index.js';
import { importFiles } from './importFiles.js';
import { createLog } from './log.js';
import {
  commonOptions,
  dropSwitchedOffVariables,
  forceOption,
  radarSinceOption,
  readOptions,
  serveOptions,
} from './options.js';
import { openServices } from './services.js';
import { sync } from './sync.js';

const program = new Command('hail-server').description('The backend of Hail Report Map.');

function addCommand(usage, description, ownOptions, run) {
  const command = program.command(usage).description(description);
  for (const option of [...commonOptions(), ...ownOptions]) command.addOption(option);
  dropSwitchedOffVariables(command, process.env);
  command.action(async () => {
    const options = readOptions(command);
    const log = createLog({ withTimes: command.name() === 'serve' });
    const services = openServices(options, log);
    try {
      await run(services, options, ...command.processedArgs);
    } catch (error) {
      log.warn(`hail-server: ${explain(error)}`);
      process.exitCode = 1;
    }
    await services.close();
    // Downloads still under way are dropped: each lands whole or not at all.
    process.exit();
  });
}

addCommand(
  'serve',
  'serve the API and the browser app, and keep the data up to date',
  serveOptions(),
  // Loading the HTTP app would double the time that every other command takes to start.
  async (services, options) => (await import('./serve.js')).serve(services, options),
);

addCommand(
  'check',
  'try each agency, the clock, the disk and every database, and change nothing',
  [],
  check,
);

addCommand(
  'sync',
  "bring the storm reports and radar's hail estimates up to date, and exit",
  [forceOption(), radarSinceOption()],
  sync,
);

addCommand(
  'import <path...>',
  'load NCEI, Local Storm Report, MRMS MESH, ADDRFEAT or county-to-office files, or folders of them',
  [forceOption()],
  (services, options, paths) => importFiles(services, paths, { ...options, readAhead: true }),
);

addCommand(
  'streets <state...>',
  'download street tables ahead of need',
  [],
  (services, options, states) => services.places.downloadStates(states),
);

addCommand(
  'news <title> <body>',
  'send app news to those who opted in',
  [],
  async (services, options, title, body) =>
    services.log.info(await services.alerts.sendNews({ title, body })),
);

addCommand(
  'backup <file>',
  'copy the alert areas and messages, which cannot be downloaded again',
  [forceOption()],
  ({ dataDir, log }, options, file) => log.info(backUp(dataDir, file, options)),
);

addCommand(
  'restore <file>',
  'put a backup in place, with the server stopped',
  [],
  ({ dataDir, log }, options, file) => log.info(restore(dataDir, file)),
);

await program.parseAsync();
