import type { Transport } from './addonLink';
import { PING_INTERVAL_MS, UDP_RESEND_INTERVAL_MS } from './constants';
import { encodePing } from './outgoingMessages';
import { Timer } from './timer';

interface HeartbeatHandlers {
  send(text: string): void;
  onPong(latencyMs: number): void;
  onMissedPong(): void;
}

/** Pings one transport once a second and counts the consecutive seconds without a pong. */
export class Heartbeat {
  missedPongCount = 0;
  private awaitingPong = false;
  private nextPingNumber = 1;
  private unansweredPings: { pingNumber: number; sentAtMs: number }[] = [];
  private readonly pingTimer = new Timer();
  private readonly resendTimer = new Timer();

  constructor(
    private readonly transport: Transport,
    private readonly handlers: HeartbeatHandlers,
  ) {}

  start(): void {
    this.pingTimer.startInterval(() => this.startPingInterval(), PING_INTERVAL_MS);
    this.startPingInterval();
  }

  stop(): void {
    this.pingTimer.cancel();
    this.resendTimer.cancel();
    this.missedPongCount = 0;
    this.awaitingPong = false;
    this.unansweredPings = [];
  }

  handlePong(pingNumber: number): void {
    const answeredPing = this.unansweredPings.find((ping) => ping.pingNumber === pingNumber);
    if (!answeredPing) return;
    this.unansweredPings = this.unansweredPings.filter((ping) => ping.pingNumber > pingNumber);
    this.resendTimer.cancel();
    this.missedPongCount = 0;
    this.awaitingPong = false;
    this.handlers.onPong(performance.now() - answeredPing.sentAtMs);
  }

  private startPingInterval(): void {
    const missedPong = this.awaitingPong;
    this.awaitingPong = true;
    this.sendPing();
    if (this.transport === 'udp') this.resendTimer.startInterval(() => this.sendPing(), UDP_RESEND_INTERVAL_MS);
    if (missedPong) {
      this.missedPongCount += 1;
      this.handlers.onMissedPong();
    }
  }

  /** A resent ping has its own number, so that packet loss does not count as latency. */
  private sendPing(): void {
    const pingNumber = this.nextPingNumber++;
    this.unansweredPings.push({ pingNumber, sentAtMs: performance.now() });
    this.handlers.send(encodePing(pingNumber));
  }
}
