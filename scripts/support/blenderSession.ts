import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { doNothing } from 'remeda';

import type { SocketAddress } from '@/services/sockets';

import { REPOSITORY_DIRECTORY, startBlender } from './blenderProcess';
import { findFreePort, LOOPBACK_HOST } from './loopback';

/** A running Blender that executes Python requests one at a time. */
interface Interpreter {
  sendRequest(code: string, variables: object): Promise<unknown>;
  stop(): Promise<void>;
}

async function startInterpreter(
  userDirectory: string,
  windowed: boolean,
  onOutput: (text: string) => void,
): Promise<Interpreter> {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const connected = once(server, 'connection');
  const { child, exited, stop } = await startBlender({
    scriptPath: path.join(__dirname, 'blender_session.py'),
    scriptArguments: [String((server.address() as AddressInfo).port)],
    enableAddon: false,
    userDirectory,
    windowed,
  });
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', onOutput);

  const failed = exited.then((exitCode) => Promise.reject(new Error(`Blender exited with code ${exitCode}`)));
  const [socket] = (await Promise.race([connected, failed]).finally(() => server.close())) as [Socket];
  // A killed Blender resets the connection, which `failed` reports.
  const replies = createInterface(socket).on('error', doNothing());
  return {
    stop,
    async sendRequest(code, variables) {
      socket.write(`${JSON.stringify({ code, variables })}\n`);
      const [line] = await Promise.race([once(replies, 'line'), failed]);
      const { value, error } = JSON.parse(line);
      if (error) throw new Error(error);
      return value;
    },
  };
}

/** Removes the indentation that `code` has as a template literal. */
function removeIndentation(code: string): string {
  const indentation = /^\n( *)/.exec(code)?.[1] ?? '';
  return code.replaceAll(`\n${indentation}`, '\n').trim();
}

/** A Blender with the built zip installed in a clean temporary profile, and its server on loopback. */
export class BlenderSession {
  /** Holds the profile and the zip. `close` deletes it. */
  readonly directory = mkdtempSync(path.join(tmpdir(), 'blender-session-'));
  /** Blender's standard output and standard error. */
  output = '';
  private interpreter: Interpreter | null = null;
  private requestQueue: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly address: SocketAddress,
    private readonly windowed: boolean,
  ) {}

  /** Resolves once the server is listening. */
  static async start({ windowed = false } = {}): Promise<BlenderSession> {
    const session = new BlenderSession({ host: LOOPBACK_HOST, port: await findFreePort() }, windowed);
    try {
      const zipPath = path.join(session.directory, 'phone_motion_tracker.zip');
      execFileSync('python3', [path.join(REPOSITORY_DIRECTORY, 'scripts/build_addon.py'), '--output', zipPath]);
      await session.launchBlender(zipPath);
      return session;
    } catch (error) {
      await session.close();
      throw new Error(`Cannot start the add-on: ${(error as Error).message}\n${session.output}`, { cause: error });
    }
  }

  /**
   * Resolves to the JSON value of the last expression of `code`, or rejects with the Python traceback. Globals persist
   * between calls, and include `bpy`, `server_runtime` and `variables`.
   */
  runPython<Result = unknown>(code: string, variables: object = {}): Promise<Result> {
    const result = this.requestQueue.then(() => {
      if (!this.interpreter) throw new Error('Blender is not running');
      return this.interpreter.sendRequest(removeIndentation(code), variables);
    });
    this.requestQueue = result.catch(doNothing());
    return result as Promise<Result>;
  }

  /** Presses Allow. Resolves to false when no device is waiting. */
  approveDevice(): Promise<boolean> {
    return this.runPython('bpy.ops.phone_motion_tracker.approve_device() == {"FINISHED"}');
  }

  async startServer(): Promise<void> {
    await this.runPython('bpy.ops.phone_motion_tracker.start_server(bind_host=host, port=port)', this.address);
  }

  async stopServer(): Promise<void> {
    await this.runPython('bpy.ops.phone_motion_tracker.stop_server()');
  }

  /** Starts Blender with this session's profile and port, and installs `zipPath` if it is given. */
  async launchBlender(zipPath?: string): Promise<void> {
    this.interpreter = await startInterpreter(this.directory, this.windowed, (text) => (this.output += text));
    if (zipPath) await this.runPython('bpy.ops.preferences.addon_install(filepath=zip_path)', { zip_path: zipPath });
    await this.runPython(`
      bpy.ops.preferences.addon_enable(module="phone_motion_tracker")
      from phone_motion_tracker.blender import server_runtime
    `);
    await this.startServer();
  }

  async killBlender(): Promise<void> {
    await this.interpreter?.stop();
    this.interpreter = null;
  }

  async close(): Promise<void> {
    await this.killBlender();
    rmSync(this.directory, { recursive: true, force: true });
  }
}
