import { chunk, unique } from 'remeda';

import type { SocketAddress, SocketFactory, UdpHandlers } from '@/services/sockets';
import type { Unsubscribe } from '@/services/subscription';

import { isPrivateAddress, listOtherSubnetHosts } from './addresses';
import { ANNOUNCEMENT_PORT } from './constants';
import { parseIncomingMessage } from './incomingMessages';
import { encodeDiscoveryProbe } from './outgoingMessages';

// Each new host costs an ARP broadcast, and a burst of them is dropped. One pass takes 1.3 s.
const HOSTS_PER_BATCH = 8;
const BATCH_INTERVAL_MS = 40;

export interface DiscoveredComputer {
  host: string;
  port: number;
  /** Null for a base add-on, as is `computerName`. */
  computerId: string | null;
  computerName: string | null;
}

interface ScanOptions {
  phoneIpAddress: string | null;
  ports: readonly number[];
}

function parseComputer(text: string, sender: SocketAddress): DiscoveredComputer | null {
  const message = parseIncomingMessage(text);
  // A computer with several adapters can announce an address that the phone cannot reach, unlike the sender's.
  if (message?.type === 'announce') return { ...message.computer, host: sender.host };
  if (message?.type !== 'helloAck') return null;
  const { computerId, computerName } = message.addon;
  return { host: sender.host, port: sender.port, computerId, computerName };
}

/** The second pass finds a computer whose first probe or reply was lost. */
function listProbeBatches(phoneIpAddress: string | null): string[][] {
  if (phoneIpAddress === null || !isPrivateAddress(phoneIpAddress)) return [];
  const hosts = listOtherSubnetHosts(phoneIpAddress);
  return chunk([...hosts, ...hosts], HOSTS_PER_BATCH);
}

/** Listens for announcements and probes the phone's subnet. Reports each host and port once. */
export function scanForComputers(
  sockets: SocketFactory,
  { phoneIpAddress, ports }: ScanOptions,
  onFound: (computer: DiscoveredComputer) => void,
): Unsubscribe {
  const reportedAddresses = new Set<string>();
  const handlers: UdpHandlers = {
    onMessage(text, sender) {
      const computer = parseComputer(text, sender);
      if (!computer) return;
      const address = `${computer.host}:${computer.port}`;
      if (reportedAddresses.has(address)) return;
      reportedAddresses.add(address);
      onFound(computer);
    },
    // Either socket can find a computer without the other.
    onError() {},
  };
  const announcementSocket = sockets.openUdpSocket(ANNOUNCEMENT_PORT, handlers);
  const probeSocket = sockets.openUdpSocket(0, handlers);

  const probe = encodeDiscoveryProbe();
  const remainingBatches = listProbeBatches(phoneIpAddress);
  const probeInterval = setInterval(() => {
    const hosts = remainingBatches.shift();
    if (!hosts) return clearInterval(probeInterval);
    for (const port of unique(ports)) hosts.forEach((host) => probeSocket.send(probe, { host, port }));
  }, BATCH_INTERVAL_MS);

  return () => {
    clearInterval(probeInterval);
    announcementSocket.close();
    probeSocket.close();
  };
}
