import { countBy } from 'remeda';

import { scanForComputers } from '@/link/discovery';

import { FakeAddon } from '../../fakes/addon/fakeAddon';
import { FAKE_PHONE_HOST } from '../../fakes/fakeSockets';
import { advanceTime, createLinkFixture, deliverPackets, hasType, LEGACY_ADDON } from './linkFixture';

const SCAN_DURATION_MS = 4000;
const SCAN_OPTIONS = { phoneIpAddress: FAKE_PHONE_HOST, ports: [9000] };
const IGNORING_HANDLERS = { onMessage: jest.fn(), onError: jest.fn() };

async function runScan(sockets, options = {}) {
  const computers = [];
  const stopScan = scanForComputers(sockets, { ...SCAN_OPTIONS, ...options }, (computer) => computers.push(computer));
  await advanceTime(SCAN_DURATION_MS);
  stopScan();
  return computers;
}

async function captureProbes(options = {}) {
  const { sockets, capturePackets } = createLinkFixture();
  const packets = capturePackets();
  await runScan(sockets, options);
  return packets.filter((packet) => hasType(packet, 'hello'));
}

test('finds a computer when no broadcast reaches the phone', async () => {
  const { sockets } = createLinkFixture({ computerId: 'id-1', computerName: 'Edit Suite' });
  sockets.deliversBroadcasts = false;

  expect(await runScan(sockets)).toEqual([
    { host: '192.168.1.20', port: 9000, computerId: 'id-1', computerName: 'Edit Suite' },
  ]);
});

test('finds a base add-on, which has no name', async () => {
  const { sockets } = createLinkFixture(LEGACY_ADDON);

  expect(await runScan(sockets)).toEqual([{ host: '192.168.1.20', port: 9000, computerId: null, computerName: null }]);
});

test('finds a computer on an unprobed port by its announcement', async () => {
  const { sockets } = createLinkFixture({ port: 9100 });
  sockets.deliversBroadcasts = true;

  expect(await runScan(sockets)).toMatchObject([{ host: '192.168.1.20', port: 9100 }]);
});

test('reports each host and port once', async () => {
  const { sockets } = createLinkFixture();
  sockets.deliversBroadcasts = true;
  new FakeAddon(sockets, { port: 9100 }).start();
  new FakeAddon(sockets, { host: '192.168.1.254' }).start();

  expect(await runScan(sockets, { ports: [9000, 9100] })).toMatchObject([
    { host: '192.168.1.20', port: 9000 },
    { host: '192.168.1.20', port: 9100 },
    { host: '192.168.1.254', port: 9000 },
  ]);
});

test('reports the sender of an announcement that names another adapter', async () => {
  const { sockets } = createLinkFixture();
  const computerSocket = sockets.bindUdpSocket({ host: '192.168.1.30', port: 50_000 }, IGNORING_HANDLERS);

  computerSocket.send('{"t":"announce","host":"10.8.0.2","port":9000}', { host: FAKE_PHONE_HOST, port: 9002 });

  expect(await runScan(sockets, { ports: [] })).toMatchObject([{ host: '192.168.1.30', port: 9000 }]);
});

test('ignores another service that echoes the probe', async () => {
  const { sockets } = createLinkFixture();
  const echoSocket = sockets.bindUdpSocket(
    { host: '192.168.1.30', port: 9000 },
    { ...IGNORING_HANDLERS, onMessage: (text, sender) => echoSocket.send(text, sender) },
  );

  expect(await runScan(sockets)).toMatchObject([{ host: '192.168.1.20' }]);
});

test('finds a computer when the announcement port is in use', async () => {
  const { sockets } = createLinkFixture();
  sockets.openUdpSocket(9002, IGNORING_HANDLERS);

  expect(await runScan(sockets)).toHaveLength(1);
});

test('probes the 253 other hosts twice, even when a port is listed twice', async () => {
  const probes = await captureProbes({ ports: [9000, 9000] });

  expect(Object.values(countBy(probes, (probe) => probe.destination.host))).toEqual(Array(253).fill(2));
});

test('sends at most 8 probes at a time', async () => {
  const probes = await captureProbes();

  expect(Math.max(...Object.values(countBy(probes, (probe) => probe.elapsedMs)))).toBe(8);
});

test.each([null, '', '0.0.0.0', '127.0.0.1', '100.72.1.5', '203.0.113.9', 'fe80::1'])(
  'sends no probe when the phone address is %j',
  async (phoneIpAddress) => {
    expect(await captureProbes({ phoneIpAddress })).toEqual([]);
  },
);

test('leaves no socket or timer when it is stopped early', async () => {
  const { sockets, addon } = createLinkFixture();
  addon.stop();
  const stopScan = scanForComputers(sockets, SCAN_OPTIONS, jest.fn());
  await advanceTime(100);

  stopScan();
  await deliverPackets();

  expect(sockets.openSocketCount).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
