import { type ChildProcessWithoutNullStreams, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const ADDON_MODULE_NAME = 'phone_motion_tracker';
// Unlike `--addons`, this also creates the add-on's preferences.
const ENABLE_ADDON_EXPRESSION = `import addon_utils; addon_utils.enable("${ADDON_MODULE_NAME}", default_set=True, persistent=True)`;

interface BlenderOptions {
  scriptPath: string;
  /** Passed after `--`. */
  scriptArguments?: readonly string[];
  /** Timers and GPU drawing need a window. On Linux it opens on an Xvfb display of its own. Default: false. */
  windowed?: boolean;
  /** Enables the add-on from the source tree before the script runs. Default: true. */
  enableAddon?: boolean;
  /** A profile that the caller owns, to keep it across restarts. Default: a temporary one, deleted on exit. */
  userDirectory?: string;
}

interface BlenderProcess {
  /** The caller must consume `stdout` and `stderr`, or Blender blocks on a full pipe. */
  child: ChildProcessWithoutNullStreams;
  /** Resolves after cleanup, to the exit code, or to null when a signal ended Blender. */
  exited: Promise<number | null>;
  /** Kills Blender and waits for `exited`. */
  stop(): Promise<void>;
}

function findBlenderExecutable(): string {
  const command = process.env.BLENDER ?? (process.platform === 'win32' ? 'blender.exe' : 'blender');
  const directories = command === path.basename(command) ? (process.env.PATH ?? '').split(path.delimiter) : ['.'];
  const executable = directories.map((directory) => path.resolve(directory, command)).find(existsSync);
  if (executable === undefined) {
    throw new Error(`Cannot find "${command}". Add Blender to PATH, or set BLENDER to its executable.`);
  }
  return executable;
}

function linkAddonSource(addonsDirectory: string): void {
  execFileSync('python3', [path.join(REPOSITORY_DIRECTORY, 'scripts/build_addon.py'), '--wheels-only']);
  const linkPath = path.join(addonsDirectory, ADDON_MODULE_NAME);
  if (!existsSync(linkPath)) {
    symlinkSync(path.join(REPOSITORY_DIRECTORY, 'addon', ADDON_MODULE_NAME), linkPath, 'junction');
  }
}

/** With `-displayfd`, Xvfb picks a free display atomically; `xvfb-run -a` races with concurrent runs. */
async function startVirtualDisplay(): Promise<{ name: string; stop(): void }> {
  const server = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1600x1000x24', '-nolisten', 'tcp', '-noreset'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(server, 'spawn');
  for await (const displayNumber of createInterface(server.stdout)) {
    return { name: `:${displayNumber}`, stop: () => server.kill() };
  }
  throw new Error('Xvfb exited before it opened a display.');
}

/** Runs a Python script in a Blender with factory settings that never touches the user's own profile. */
export async function startBlender(options: BlenderOptions): Promise<BlenderProcess> {
  const { scriptPath, scriptArguments = [], windowed = false, enableAddon = true } = options;
  const executable = findBlenderExecutable();
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'blender-profile-'));
  const userDirectory = options.userDirectory ?? temporaryDirectory;
  const configDirectory = path.join(userDirectory, 'config');
  const addonsDirectory = path.join(userDirectory, 'scripts', 'addons');
  mkdirSync(configDirectory, { recursive: true });
  mkdirSync(addonsDirectory, { recursive: true });
  if (enableAddon) linkAddonSource(addonsDirectory);
  const display = windowed && process.platform === 'linux' ? await startVirtualDisplay() : null;

  const blenderArguments = [
    ...(windowed ? [] : ['--background']),
    ...['--factory-startup', '-noaudio'],
    ...(enableAddon ? ['--python-expr', ENABLE_ADDON_EXPRESSION] : []),
    ...['--python-exit-code', '1', '--python', scriptPath, '--', ...scriptArguments],
  ];
  const child = spawn(executable, blenderArguments, {
    env: {
      ...process.env,
      ...(display && { DISPLAY: display.name, WAYLAND_DISPLAY: '' }),
      // A distribution's Blender takes its standard library from the first Python on PATH.
      PATH: [path.dirname(executable), process.env.PATH].join(path.delimiter),
      TMPDIR: temporaryDirectory,
      BLENDER_USER_RESOURCES: userDirectory,
      BLENDER_USER_CONFIG: configDirectory,
      BLENDER_USER_SCRIPTS: path.dirname(addonsDirectory),
    },
  });
  const exited = once(child, 'close')
    .then(([exitCode]) => exitCode as number | null)
    .finally(() => {
      display?.stop();
      rmSync(temporaryDirectory, { recursive: true, force: true });
    });

  return {
    child,
    exited,
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
