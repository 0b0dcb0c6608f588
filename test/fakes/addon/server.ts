import { PROTOCOL_VERSION } from '@/link/constants';

import type { FakeSockets } from '../fakeSockets';
import { CommandRunner } from './commandRunner';
import type { FakeAddon } from './fakeAddon';
import { type Endpoint, type Listener, openListener } from './listener';
import {
  encodeReply,
  type Envelope,
  type MessageOfType,
  parseEnvelope,
  ProtocolError,
  validateMessage,
} from './messages';
import { Session, type SessionSceneState } from './session';

const ADDON_VERSION = '1.0.0';
const FRAME_INTERVAL_MS = 33;
const SCENE_STATE_INTERVAL_MS = 100;
const ANNOUNCEMENT_INTERVAL_MS = 2000;

/** The sockets, timers and sessions that exist between Start and Stop. */
export class Server {
  private readonly sessions = new Map<string, Session>();
  private readonly runner: CommandRunner;
  private readonly listener: Listener;
  private readonly intervals: ReturnType<typeof setInterval>[];

  constructor(
    sockets: FakeSockets,
    private readonly addon: FakeAddon,
  ) {
    this.runner = new CommandRunner(addon);
    this.listener = openListener(sockets, addon.options, {
      onMessage: (text, endpoint) => this.handleText(text, endpoint),
      onWebSocketClose: (endpoint) => this.handleWebSocketClose(endpoint),
    });
    const startInterval = (callback: () => void, intervalMs: number) =>
      setInterval(() => addon.responding && callback(), intervalMs);
    this.intervals = [
      startInterval(() => this.advanceFrame(), FRAME_INTERVAL_MS),
      startInterval(() => this.updateSessions(), SCENE_STATE_INTERVAL_MS),
      startInterval(() => this.listener.broadcast(this.encodeAnnouncement()), ANNOUNCEMENT_INTERVAL_MS),
    ];
  }

  close(): void {
    this.intervals.forEach((interval) => clearInterval(interval));
    this.listener.close();
  }

  private advanceFrame(): void {
    const { scene, options } = this.addon;
    scene.advanceTimeline(FRAME_INTERVAL_MS / 1000);
    this.sessions.forEach(({ preview, endpoints }) => {
      const frame = preview.encodeNextFrame(scene, options.renderFrame);
      if (frame) endpoints.ws?.send(frame);
    });
  }

  private updateSessions(): void {
    this.runner.advanceBake();
    this.runner.expireControl();
    this.sessions.forEach((session) => session.pushSceneState(this.getSceneState(session)));
  }

  private getSceneState(session: Session): SessionSceneState {
    return { ...this.addon.scene.getState(), controlOwner: this.runner.getControlOwner(session) };
  }

  private encodeAnnouncement(): string {
    const { host, port, computerId, computerName, supportsExtension } = this.addon.options;
    return JSON.stringify({ t: 'announce', host, port, ...(supportsExtension && { computerId, computerName }) });
  }

  private encodeHelloAck(session: Session): string {
    const { computerId, computerName } = this.addon.options;
    const scene = session.addRevision(this.getSceneState(session));
    return JSON.stringify({
      t: 'hello_ack',
      ver: ADDON_VERSION,
      camera: scene.cameraName,
      fps: scene.sceneFps,
      ...(session.usesExtension && { protocolVersion: PROTOCOL_VERSION, computerId, computerName, scene }),
    });
  }

  private findSession(endpoint: Endpoint): Session | undefined {
    return Array.from(this.sessions.values()).find((session) => session.hasEndpoint(endpoint));
  }

  private handleWebSocketClose(endpoint: Endpoint): void {
    const session = this.findSession(endpoint);
    if (!session) return;
    session.endpoints.ws = undefined;
    session.preview.stop();
    if (this.runner.getControlOwner(session) === 'self') this.addon.scene.interruptTake();
  }

  private handleText(text: string, endpoint: Endpoint): void {
    const envelope = parseEnvelope(text, this.addon.options.supportsExtension);
    if (!envelope || !this.addon.responding) return;
    try {
      this.handleEnvelope(envelope, endpoint);
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      endpoint.send(encodeReply(error, envelope, this.addon.options.supportsExtension));
    }
  }

  private handleEnvelope(envelope: Envelope, endpoint: Endpoint): void {
    const session = this.findSession(endpoint);
    if (!session && envelope.type !== 'hello') return;
    const message = validateMessage(envelope);
    this.addon.recordMessage({ ...message, transport: endpoint.transport });
    if (message.type === 'hello') return this.handleHello(message, endpoint);
    if (!session) return;

    session.lastMessageAtMs = Date.now();
    switch (message.type) {
      case 'ping':
        return endpoint.send(JSON.stringify({ t: 'pong', n: message.pingNumber }));
      case 'pose':
        return this.runner.handlePose(message, session);
      case 'preview_ack':
        return session.preview.acknowledgeFrame(message.frameId);
      default:
        return this.runner.handleCommand(message, envelope, session, endpoint);
    }
  }

  private handleHello(hello: MessageOfType<'hello'>, endpoint: Endpoint): void {
    if (hello.discoveryOnly) return endpoint.send(this.encodeAnnouncement());

    const usesExtension = hello.protocolVersion === PROTOCOL_VERSION;
    const clientId = (usesExtension && hello.token) || endpoint.host;
    if (this.addon.options.requiresApproval) this.addon.accessList.authorizeClient(clientId, hello.pairingCode);
    const session = this.sessions.get(clientId) ?? new Session(usesExtension);
    if (this.runner.getControlOwner(session) === 'other') throw new ProtocolError('busy', 'another device has control');

    if (endpoint.transport === 'ws' && !session.hasEndpoint(endpoint)) session.preview.stop();
    session.endpoints[endpoint.transport] = endpoint;
    this.sessions.set(clientId, session);
    endpoint.send(this.encodeHelloAck(session));
  }
}
