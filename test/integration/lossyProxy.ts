import { createHash } from 'node:crypto';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { doNothing } from 'remeda';

import { bindPortPair, LOOPBACK_HOST } from '../../scripts/support/loopback';
import { nodeSockets } from '../../scripts/support/nodeSockets';

const PERFECT_CONDITIONS = { seed: 0, lossRate: 0, minDelayMs: 0, maxDelayMs: 0 };
const TCP_RETRANSMISSION_TIMEOUT_MS = 200;

/** Forwards the add-on's UDP and WebSocket ports on loopback, with seeded loss and jitter in both directions. */
export class LossyProxy {
  lostPacketCount = 0;
  /** The next datagram from the app that contains this text is dropped. */
  nextDroppedText = null;
  #randomValueCount = 0;
  #outageEndMs = 0;
  #isRefusing = false;
  #tcpSockets = new Set();
  #udpSocketsByClientPort = new Map();

  constructor(ports, target, conditions) {
    this.address = { host: LOOPBACK_HOST, port: ports.port };
    this.ports = ports;
    this.target = target;
    this.conditions = conditions;
    ports.udpSocket.on('message', (data, client) => this.#forwardDatagram(data.toString(), client.port));
    ports.tcpServer.on('connection', (socket) => this.#forwardConnection(socket));
  }

  static async start(target, conditions = PERFECT_CONDITIONS) {
    return new LossyProxy(await bindPortPair(), target, conditions);
  }

  /** Drops every datagram and delays TCP data for `durationMs`. */
  startOutage(durationMs) {
    this.#outageEndMs = performance.now() + durationMs;
  }

  /** Resets the TCP connections, and forwards nothing until `acceptTraffic`. */
  refuseTraffic() {
    this.#isRefusing = true;
    for (const socket of this.#tcpSockets) socket.destroy();
  }

  acceptTraffic() {
    this.#isRefusing = false;
  }

  close() {
    this.refuseTraffic();
    for (const socket of this.#udpSocketsByClientPort.values()) socket.close();
    return this.ports.close();
  }

  #getRandomValue() {
    this.#randomValueCount += 1;
    const digest = createHash('sha256').update(`${this.conditions.seed}:${this.#randomValueCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  #samplePacket() {
    const { lossRate, minDelayMs, maxDelayMs } = this.conditions;
    const isLost = this.#getRandomValue() < lossRate || performance.now() < this.#outageEndMs;
    if (isLost) this.lostPacketCount += 1;
    return { isLost, delayMs: minDelayMs + this.#getRandomValue() * (maxDelayMs - minDelayMs) };
  }

  async #deliverDatagram(sendDatagram) {
    const { isLost, delayMs } = this.#samplePacket();
    await sleep(delayMs);
    if (!isLost && !this.#isRefusing) sendDatagram();
  }

  #forwardDatagram(text, clientPort) {
    if (this.nextDroppedText && text.includes(this.nextDroppedText)) {
      this.nextDroppedText = null;
      return;
    }
    const socket =
      this.#udpSocketsByClientPort.get(clientPort) ??
      nodeSockets.openUdpSocket(0, {
        onMessage: (reply) => this.#deliverDatagram(() => this.ports.udpSocket.send(reply, clientPort, LOOPBACK_HOST)),
        onError(error) {
          throw error;
        },
      });
    this.#udpSocketsByClientPort.set(clientPort, socket);
    this.#deliverDatagram(() => socket.send(text, this.target));
  }

  #forwardConnection(clientSocket) {
    if (this.#isRefusing) {
      clientSocket.destroy();
      return;
    }
    const addonSocket = connect({ host: this.target.host, port: this.target.port + 1, noDelay: true });
    this.#forwardStream(clientSocket, addonSocket);
    this.#forwardStream(addonSocket, clientSocket);
  }

  /** TCP retransmits a lost segment and preserves order, so loss delays that segment and every later one. */
  #forwardStream(source, destination) {
    let deliveryQueue = Promise.resolve();
    this.#tcpSockets.add(source);
    source.on('data', (data) => {
      const { isLost, delayMs } = this.#samplePacket();
      const remainingOutageMs = Math.max(this.#outageEndMs - performance.now(), 0);
      const arrival = sleep(delayMs + (isLost ? remainingOutageMs + TCP_RETRANSMISSION_TIMEOUT_MS : 0));
      deliveryQueue = Promise.all([deliveryQueue, arrival]).then(() => destination.write(data));
    });
    source.on('close', () => deliveryQueue.then(() => destination.end()));
    source.on('error', doNothing());
  }
}
