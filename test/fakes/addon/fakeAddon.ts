import type { Transport } from '@/link/addonLink';
import type { TakeSummary } from '@/link/incomingMessages';

import type { FakeSockets } from '../fakeSockets';
import { AccessList } from './accessList';
import { type AppCommand, type AppMessage, ProtocolError } from './messages';
import { DEFAULT_OPTIONS, type FakeAddonOptions } from './options';
import { Scene, type SharedSceneState } from './scene';
import { Server } from './server';

const MAX_HISTORY_LENGTH = 2000;

type ReceivedMessage<Type = AppMessage['type']> = Extract<AppMessage, { type: Type }> & { transport: Transport };

/** Blender with the add-on, in memory. test/contract/ holds it to the behaviour of the real one. */
export class FakeAddon {
  /** A change of `host`, `port` or `transports` takes effect at the next `start`. */
  readonly options: FakeAddonOptions;
  /** True while another device has control. */
  busy = false;
  /** While false, sockets stay open, every message is discarded and none is sent. */
  responding = true;
  /** What a focus ray hits; null for empty sky. */
  surfaceDistanceMeters: number | null = 5;
  scene: Scene;
  readonly accessList = new AccessList();
  readonly commandFaults = new Map<AppCommand['type'], ProtocolError | 'ignore'>();
  private readonly historyByType = new Map<AppMessage['type'], ReceivedMessage[]>();
  private server: Server | null = null;

  constructor(
    private readonly sockets: FakeSockets,
    options: Partial<FakeAddonOptions> = {},
  ) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.scene = new Scene('rooftop.blend', this.options.sceneFps);
  }

  get isRunning(): boolean {
    return this.server !== null;
  }

  start(): void {
    this.server ??= new Server(this.sockets, this);
  }

  /** Takes and approved devices survive, as in a saved file. */
  stop(): void {
    this.server?.close();
    this.server = null;
    this.accessList.forgetRefusals();
    this.interruptTake();
  }

  /** Returns the newest valid messages of a wire type, oldest first, with long field names. */
  getMessages<Type extends AppMessage['type']>(type: Type): ReceivedMessage<Type>[] {
    return [...(this.historyByType.get(type) ?? [])] as ReceivedMessage<Type>[];
  }

  recordMessage(message: ReceivedMessage): void {
    const history = this.historyByType.get(message.type) ?? [];
    this.historyByType.set(message.type, history);
    history.push(message);
    if (history.length > MAX_HISTORY_LENGTH) history.shift();
  }

  clearMessages(): void {
    this.historyByType.clear();
  }

  updateScene(changes: Partial<SharedSceneState>): void {
    Object.assign(this.scene.state, changes);
  }

  /** Opens a file that has no takes. */
  openFile(fileName: string): void {
    this.interruptTake();
    const { interruptedTakeId } = this.scene.state;
    this.scene = new Scene(fileName, this.options.sceneFps);
    this.updateScene({ interruptedTakeId });
  }

  /** Returns the takes that have keys. */
  getTakes(): TakeSummary[] {
    const summaries = Array.from(this.scene.takes.values(), (take) => ({ ...take.summary }));
    return summaries.filter((summary) => summary.frameCount > 0);
  }

  /** Adds a saved take without recording it. */
  addTake(summary: Partial<TakeSummary>): void {
    this.scene.createTake({ frameCount: 97, durationSeconds: 4, ...summary }).isComplete = true;
  }

  interruptTake(): void {
    this.scene.interruptTake();
  }

  /** Returns the decoded query of the link in the QR code. */
  getPairingParameters(): Record<'host' | 'port' | 'name' | 'computerId' | 'code', string> {
    const { host, port, computerName, computerId } = this.options;
    return { host, port: String(port), name: computerName, computerId, code: this.accessList.pairingCode };
  }

  approveDevice(): void {
    this.accessList.answerPendingRequests('approved');
  }

  denyDevice(): void {
    this.accessList.answerPendingRequests('denied');
  }

  failNextCommand(type: AppCommand['type'], errorCode = 'internal_error', message = `${type} failed`): void {
    this.commandFaults.set(type, new ProtocolError(errorCode, message));
  }

  /** Ignores the resent copies of that command too, so that it times out. */
  ignoreNextCommand(type: AppCommand['type']): void {
    this.commandFaults.set(type, 'ignore');
  }
}
