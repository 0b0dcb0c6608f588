import type { SocketFactory } from '@/services/sockets';

import type { LinkIssue, LinkState, LinkStatistics, LinkTarget, PoseMessage } from './addonLink';
import { Channel, type ChannelHandlers } from './channel';
import { CONNECT_TIMEOUT_MS, HELLO_TIMEOUT_MS, MISSED_PONGS_FOR_DIAGNOSTIC, RECONNECT_TIMEOUT_MS } from './constants';
import type { HelloAck, IncomingMessage, SceneState } from './incomingMessages';
import { createDisconnectedState, createLiveState, getRefusalIssue } from './linkState';
import { encodePose } from './outgoingMessages';
import { StatisticsReporter } from './statisticsReporter';
import { Timer } from './timer';

/** A handler may close the connection, so `Connection` calls each as the last step of a transition. */
interface ConnectionHandlers {
  /** `initialScene` comes from the `hello_ack` that caused this state. */
  onState(state: LinkState, initialScene?: SceneState): void;
  onStatistics(statistics: LinkStatistics): void;
  onMessage(message: IncomingMessage): void;
}

/** The state machine for one target. It selects the channels that run, and derives the link state from them. */
export class Connection {
  private state = createDisconnectedState('idle');
  private hasBeenLive = false;
  /** Null unless live. */
  private commandChannel: Channel | null = null;
  private readonly webSocket: Channel;
  private readonly udp: Channel;
  private readonly statistics: StatisticsReporter;
  private readonly fallbackTimer = new Timer();
  private readonly lostTimer = new Timer();

  constructor(
    sockets: SocketFactory,
    private readonly target: LinkTarget,
    private readonly handlers: ConnectionHandlers,
  ) {
    const channelHandlers: ChannelHandlers = {
      onConnect: (channel, helloAck) => this.handleConnect(channel, helloAck),
      onDisconnect: (channel, issue) => this.handleDisconnect(channel, issue),
      onRefusal: (channel, errorCode) => this.handleRefusal(channel, errorCode),
      onPong: (channel, latencyMs) => this.handlePong(channel, latencyMs),
      onMissedPong: () => this.updateHeartbeatIssue(),
      onMessage: handlers.onMessage,
    };
    this.webSocket = new Channel('ws', sockets, target, channelHandlers);
    this.udp = new Channel('udp', sockets, target, channelHandlers);
    this.statistics = new StatisticsReporter(handlers.onStatistics);
  }

  open(): void {
    (this.target.transport === 'udp' ? this.udp : this.webSocket).start();
    this.scheduleUdpFallback();
    this.waitForAddon(null, CONNECT_TIMEOUT_MS);
  }

  close(): void {
    this.commandChannel = null;
    this.webSocket.stop();
    this.udp.stop();
    this.statistics.stop();
    this.fallbackTimer.cancel();
    this.lostTimer.cancel();
  }

  /** Sends on the transport that carries commands. Drops `text` unless live. */
  send(text: string): void {
    this.commandChannel?.send(text);
  }

  sendPose(pose: PoseMessage): void {
    if (pose.takeId === undefined) {
      this.getPoseChannel()?.send(encodePose(pose));
      this.statistics.countPose();
    } else {
      // A resent pose needs delivery before the next stop command, not low latency.
      this.send(encodePose(pose));
    }
  }

  private getPoseChannel(): Channel | null {
    return this.udp.isConnected && this.udp.missedPongCount === 0 ? this.udp : this.commandChannel;
  }

  private handleConnect(channel: Channel, { addon, scene }: HelloAck): void {
    if (this.commandChannel === this.webSocket) return;
    if (!this.commandChannel) this.statistics.start();
    this.commandChannel = channel;
    this.hasBeenLive = true;
    this.fallbackTimer.cancel();
    this.lostTimer.cancel();

    if (this.target.transport === 'auto') {
      // An earlier UDP handshake may predate a restart of the add-on.
      if (channel === this.webSocket) this.udp.stop();
      const otherChannel = channel === this.webSocket ? this.udp : this.webSocket;
      // A base add-on has no token with which to join two transports into one session.
      if (addon.supportsExtension) otherChannel.start();
      else otherChannel.stop();
    }
    this.setState(createLiveState(channel.transport, addon), scene);
  }

  private handleDisconnect(channel: Channel, issue: LinkIssue): void {
    if (channel !== this.commandChannel) return;
    this.commandChannel = null;
    this.statistics.stop();

    if (channel === this.webSocket) {
      this.udp.stop();
      this.scheduleUdpFallback();
      this.waitForAddon(issue, RECONNECT_TIMEOUT_MS);
    } else {
      if (this.target.transport === 'auto') this.webSocket.start();
      this.setState(createDisconnectedState('lost', issue));
    }
  }

  private handleRefusal(channel: Channel, errorCode: string | null): void {
    if (this.commandChannel) return;
    // Each refusal postpones the fallback, which therefore starts only if the WebSocket stops replying.
    if (channel === this.webSocket) this.scheduleUdpFallback();
    this.waitForAddon(getRefusalIssue(errorCode), CONNECT_TIMEOUT_MS);
  }

  private handlePong(channel: Channel, latencyMs: number): void {
    if (channel === this.getPoseChannel()) this.statistics.recordLatency(latencyMs);
    this.updateHeartbeatIssue();
  }

  private updateHeartbeatIssue(): void {
    if (!this.commandChannel) return;
    const isResponding = this.commandChannel.missedPongCount < MISSED_PONGS_FOR_DIAGNOSTIC;
    this.setState({ ...this.state, issue: isResponding ? null : 'notResponding' });
  }

  private scheduleUdpFallback(): void {
    if (this.target.transport === 'auto') this.fallbackTimer.startTimeout(() => this.udp.start(), HELLO_TIMEOUT_MS);
  }

  private waitForAddon(issue: LinkIssue | null, timeoutMs: number): void {
    this.lostTimer.startTimeout(() => this.setState(createDisconnectedState('lost', 'notResponding')), timeoutMs);
    this.setState(createDisconnectedState(this.hasBeenLive ? 'reconnecting' : 'connecting', issue));
  }

  private setState(state: LinkState, initialScene?: SceneState): void {
    this.state = state;
    this.handlers.onState(state, initialScene);
  }
}
