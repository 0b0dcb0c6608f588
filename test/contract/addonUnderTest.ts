import type { SocketAddress, SocketFactory } from '@/services/sockets';

/**
 * A running add-on that asks for approval, in a new file: 24 FPS, 16:9, on frame 1 of 1–250, with one camera named
 * "Camera" that faces a surface 5 m away.
 */
export interface AddonUnderTest {
  sockets: SocketFactory;
  address: SocketAddress;
  approveDevice(): unknown;
  denyDevice(): unknown;
  getPairingParameters(): Promise<Record<string, string>>;
  restartServer(): unknown;
  waitUntil(predicate: () => unknown): Promise<void>;
}
