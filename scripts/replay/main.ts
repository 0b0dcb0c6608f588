import path from 'node:path';

import { HeadlessApp } from '../support/headlessApp';
import { readTrajectory } from '../support/trajectoryCsv';
import { parseOptions, USAGE } from './options';
import { replayTrajectory } from './replayTrajectory';

const SIGINT_EXIT_CODE = 130;

async function runCommand(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (!options) {
    console.log(USAGE);
    return;
  }

  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const trajectory = readTrajectory(path.resolve(process.env.INIT_CWD ?? '', options.filePath));
  const app = await HeadlessApp.launch({ orientation: options.orientation });
  // Without a release of control, the add-on would refuse the next run as busy for 10 s.
  process.on('SIGINT', () => void app.close().then(() => process.exit(SIGINT_EXIT_CODE)));
  try {
    await replayTrajectory(app, trajectory, options);
  } finally {
    await app.close();
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
