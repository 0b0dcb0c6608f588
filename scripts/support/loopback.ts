import { randomInt } from 'node:crypto';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

interface PortPair {
  port: number;
  udpSocket: Socket;
  /** Listens on `port + 1`. */
  tcpServer: Server;
  close(): Promise<void>;
}

/** Binds a free UDP port and the TCP port above it on loopback, as the add-on does. */
export async function bindPortPair(): Promise<PortPair> {
  // Below the ephemeral range, so that no outgoing connection takes the port while a server restarts.
  const port = randomInt(20_000, 30_000);
  const udpSocket = createSocket('udp4').bind(port, LOOPBACK_HOST);
  const tcpServer = createServer({ noDelay: true }).listen(port + 1, LOOPBACK_HOST);
  async function close(): Promise<void> {
    await Promise.all([once(udpSocket.close(), 'close'), once(tcpServer.close(), 'close')]);
  }

  const results = await Promise.allSettled([once(udpSocket, 'listening'), once(tcpServer, 'listening')]);
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return { port, udpSocket, tcpServer, close };
  await close();
  if (failure.reason.code !== 'EADDRINUSE') throw failure.reason;
  return bindPortPair();
}

export async function findFreePort(): Promise<number> {
  const { port, close } = await bindPortPair();
  await close();
  return port;
}
