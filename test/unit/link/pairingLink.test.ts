import { parsePairingParameters } from '@/link/pairingLink';

const PARAMETERS = { host: '192.168.1.20', port: '9000', name: 'Café’s "PC" 🎬', computerId: 'id-1', code: 'k7Qm2x' };

test('reads the parameters of a pairing link and ignores others', () => {
  expect(parsePairingParameters({ ...PARAMETERS, source: 'camera' })).toEqual({
    host: '192.168.1.20',
    port: 9000,
    computerName: 'Café’s "PC" 🎬',
    computerId: 'id-1',
    pairingCode: 'k7Qm2x',
  });
});

test.each([
  '8.8.8.8',
  '0.0.0.0',
  '255.255.255.255',
  '224.0.0.1',
  'example.com',
  '192.168.1',
  '192.168.01.20',
  '0xc0.168.1.20',
  '3232235796',
  '192.168.1.20:9000',
  '192.168.1.20@example.com',
  '192.168.1.20\n',
  '::1',
])('refuses host %j', (host) => {
  expect(parsePairingParameters({ ...PARAMETERS, host })).toBeNull();
});

test.each(['', '1023', '65535', '-9000', '9000.5', '9e3', '0x2328', '9'.repeat(20)])('refuses port %j', (port) => {
  expect(parsePairingParameters({ ...PARAMETERS, port })).toBeNull();
});

test.each([1024, 65534])('accepts port %d', (port) => {
  expect(parsePairingParameters({ ...PARAMETERS, port: String(port) })).toMatchObject({ port });
});

describe.each(Object.keys(PARAMETERS))('parameter %s', (name) => {
  test.each([
    ['missing', undefined],
    ['repeated', [PARAMETERS[name], PARAMETERS[name]]],
    ['longer than 255 characters', '1'.repeat(256)],
  ])('is refused when %s', (_, value) => {
    expect(parsePairingParameters({ ...PARAMETERS, [name]: value })).toBeNull();
  });
});
