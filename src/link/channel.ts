import type { SocketFactory } from '@/services/sockets';

import type { LinkIssue, LinkTarget, Transport } from './addonLink';
import {
  CONNECT_TIMEOUT_MS,
  HELLO_INTERVAL_MS,
  MAX_BACKOFF_MS,
  MIN_BACKOFF_MS,
  MISSED_PONGS_FOR_DISCONNECT,
  UDP_RESEND_INTERVAL_MS,
} from './constants';
import { Heartbeat } from './heartbeat';
import { type HelloAck, type IncomingMessage, parseIncomingMessage } from './incomingMessages';
import { encodeHello } from './outgoingMessages';
import { Timer } from './timer';
import { openTransportSocket, type TransportSocket } from './transportSocket';

const HELLO_RESEND_INTERVALS_MS = { udp: UDP_RESEND_INTERVAL_MS, ws: HELLO_INTERVAL_MS };

export interface ChannelHandlers {
  onConnect(channel: Channel, helloAck: HelloAck): void;
  /** Called only after `onConnect`. The next attempt is already scheduled. */
  onDisconnect(channel: Channel, issue: LinkIssue): void;
  onRefusal(channel: Channel, errorCode: string | null): void;
  onPong(channel: Channel, latencyMs: number): void;
  onMissedPong(): void;
  onMessage(message: IncomingMessage): void;
}

/** Keeps one transport connected between `start` and `stop`: handshake, heartbeat and retries with backoff. */
export class Channel {
  private phase: 'stopped' | 'handshake' | 'connected' | 'backoff' = 'stopped';
  private socket: TransportSocket | null = null;
  private backoffMs = MIN_BACKOFF_MS;
  private attemptStartedAtMs = 0;
  private readonly hello: string;
  private readonly heartbeat: Heartbeat;
  private readonly helloTimer = new Timer();
  /** Ends the handshake phase or the backoff phase. */
  private readonly phaseTimer = new Timer();

  constructor(
    readonly transport: Transport,
    private readonly sockets: SocketFactory,
    private readonly target: LinkTarget,
    private readonly handlers: ChannelHandlers,
  ) {
    this.hello = encodeHello(target, transport);
    this.heartbeat = new Heartbeat(transport, {
      send: (text) => this.send(text),
      onPong: (latencyMs) => handlers.onPong(this, latencyMs),
      onMissedPong: () => this.handleMissedPong(),
    });
  }

  get isConnected(): boolean {
    return this.phase === 'connected';
  }

  get missedPongCount(): number {
    return this.heartbeat.missedPongCount;
  }

  /** Starts an attempt now, unless one is in progress or has succeeded. */
  start(): void {
    if (this.phase === 'handshake' || this.phase === 'connected') return;
    this.backoffMs = MIN_BACKOFF_MS;
    this.startAttempt();
  }

  stop(): void {
    this.phase = 'stopped';
    this.phaseTimer.cancel();
    this.helloTimer.cancel();
    this.heartbeat.stop();
    this.socket?.close();
    this.socket = null;
  }

  send(text: string): void {
    this.socket?.send(text);
  }

  /** Each attempt has a new socket, on UDP too, because iOS invalidates sockets when the network changes. */
  private startAttempt(): void {
    this.phase = 'handshake';
    this.attemptStartedAtMs = performance.now();
    this.socket = openTransportSocket(this.sockets, {
      transport: this.transport,
      address: this.target,
      firstMessage: this.hello,
      onMessage: (text) => this.handleText(text),
      onClose: () => this.handleFailure(this.transport === 'ws' ? 'closedByAddon' : 'notResponding'),
    });
    this.waitForHelloAck(HELLO_RESEND_INTERVALS_MS[this.transport]);
  }

  private scheduleHello(delayMs: number): void {
    this.helloTimer.startTimeout(() => {
      this.send(this.hello);
      this.scheduleHello(HELLO_RESEND_INTERVALS_MS[this.transport]);
    }, delayMs);
  }

  private waitForHelloAck(nextHelloDelayMs: number): void {
    this.scheduleHello(nextHelloDelayMs);
    this.phaseTimer.startTimeout(() => this.handleFailure('notResponding'), CONNECT_TIMEOUT_MS);
  }

  private handleText(text: string): void {
    const message = parseIncomingMessage(text);
    if (!message) return;
    if (this.phase === 'handshake') this.handleHandshakeMessage(message);
    else if (message.type === 'pong') this.heartbeat.handlePong(message.pingNumber);
    else this.handlers.onMessage(message);
  }

  private handleHandshakeMessage(message: IncomingMessage): void {
    if (message.type === 'helloAck') {
      this.phase = 'connected';
      this.backoffMs = MIN_BACKOFF_MS;
      this.phaseTimer.cancel();
      this.helloTimer.cancel();
      this.heartbeat.start();
      this.handlers.onConnect(this, message);
    } else if (message.type === 'error' && message.requestType === 'hello') {
      this.waitForHelloAck(HELLO_INTERVAL_MS);
      this.handlers.onRefusal(this, message.errorCode);
    }
  }

  private handleMissedPong(): void {
    if (this.missedPongCount >= MISSED_PONGS_FOR_DISCONNECT[this.transport]) this.handleFailure('notResponding');
    else this.handlers.onMissedPong();
  }

  private handleFailure(issue: LinkIssue): void {
    const wasConnected = this.isConnected;
    // Backoff runs from the start of the failed attempt, or from the close of an established WebSocket.
    const elapsedBackoffMs =
      wasConnected && issue === 'closedByAddon' ? 0 : performance.now() - this.attemptStartedAtMs;
    this.stop();
    this.phase = 'backoff';
    this.phaseTimer.startTimeout(() => this.startAttempt(), Math.max(0, this.backoffMs - elapsedBackoffMs));
    this.backoffMs = Math.min(2 * this.backoffMs, MAX_BACKOFF_MS);
    if (wasConnected) this.handlers.onDisconnect(this, issue);
  }
}
