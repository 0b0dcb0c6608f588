import { getHostWarning, profileFormSchema, type ProfileFormValues } from '@/forms/profileForm';

const VALUES: ProfileFormValues = { name: 'Studio PC', host: '192.168.1.20', port: '9000', transport: 'auto' };
const EXPECTED_PROFILE = { name: 'Studio PC', host: '192.168.1.20', port: 9000, transport: 'auto' };

function parseForm(overrides: Partial<ProfileFormValues>) {
  return profileFormSchema.safeParse({ ...VALUES, ...overrides });
}

test.each([
  ['commas', '192,168,1,20'],
  ['outer spaces', '  192.168.1.20\n'],
  ['spaces after separators', '192. 168, 1. 20'],
  ['no-break spaces', '\u00A0192.168.1.20\u202F'],
  ['a port', '192.168.1.20:9000'],
  ['a final full stop', '192.168.1.20.'],
  ['full-width characters', '１９２．１６８．１．２０：９０００'],
  ['ideographic full stops', '192。168。1。20'],
  ['Arabic-Indic digits', '١٩٢٫١٦٨٫١٫٢٠'],
  ['Persian digits', '۱۹۲٫۱۶۸٫۱٫۲۰'],
  ['Devanagari digits', '१९२.१६८.१.२०'],
  ['invisible characters', '\uFEFF\u202A192.168\u200B.1.\u00AD20\u202C'],
  ['a scheme', 'ws://192.168.1.20'],
  ['a scheme and the port', 'WS://192.168.1.20:9000/'],
  ['the WebSocket URL of the port', 'ws://192.168.1.20:9001'],
  ['an HTTP scheme', 'http://192.168.1.20/'],
])('a host with %s gives the same profile as the clean form', (_description, host) => {
  expect(parseForm({ host }).data).toEqual(EXPECTED_PROFILE);
});

test.each([' 9000 ', '９０００', '٩٠٠٠', '90\u200B00'])('port %j is 9000', (port) => {
  expect(parseForm({ port }).data?.port).toBe(9000);
});

test('a port that is pasted with the host replaces the one in the Port field', () => {
  expect(parseForm({ host: '192.168.1.20:9100' }).data?.port).toBe(9100);
});

test.each<[Partial<ProfileFormValues>, string, RegExp]>([
  [{ host: '' }, 'host', /Enter the IP address/],
  [{ host: '192.168.1' }, 'host', /four numbers/],
  [{ host: '192.168..20' }, 'host', /four numbers/],
  [{ host: '192.168.1.20.5' }, 'host', /four numbers/],
  [{ host: '192.168.01.20' }, 'host', /leading zero/],
  [{ host: '256.1.1.1' }, 'host', /255/],
  [{ host: '192.168.1.2 0' }, 'host', /only numbers and dots/],
  [{ host: 'studio.local' }, 'host', /only numbers and dots/],
  [{ host: 'fe80::1' }, 'host', /only numbers and dots/],
  [{ host: '192.168.1.20:80' }, 'port', /1024 to 65535/],
  [{ port: '' }, 'port', /Enter a port/],
  [{ port: '9e3' }, 'port', /only digits/],
  [{ port: '1023' }, 'port', /1024 to 65535/],
  [{ port: '65536' }, 'port', /1024 to 65535/],
  [{ port: '65535', transport: 'ws' }, 'port', /WebSocket/],
  [{ port: '65535', transport: 'auto' }, 'port', /WebSocket/],
  [{ name: '  ' }, 'name', /Enter a name/],
  [{ name: '\u200B\u3164' }, 'name', /Enter a name/],
  [{ name: 'x'.repeat(41) }, 'name', /40 characters/],
])('%j is refused with an error on %s that matches %s', (overrides, field, expectedMessage) => {
  expect(parseForm(overrides).error?.issues[0]).toMatchObject({
    path: [field],
    message: expect.stringMatching(expectedMessage),
  });
});

test('port 65535 is accepted with UDP', () => {
  expect(parseForm({ port: '65535', transport: 'udp' }).data?.port).toBe(65535);
});

test.each(['🎥'.repeat(40), '👩‍💻 “Ana’s” <PC>', 'スタジオ１', 'می\u200Cز'])('name %j is kept as typed', (name) => {
  expect(parseForm({ name }).data?.name).toBe(name);
});

test('a pasted name becomes one trimmed line', () => {
  expect(parseForm({ name: ' Studio\r\nPC\n' }).data?.name).toBe('Studio PC');
});

test.each([
  ['203,0,113,7', true],
  ['192.168.1.20', false],
  ['172.20.10.2', false],
  ['203.0', false],
])('host %s gets the public-address warning: %s', (host, isExpected) => {
  expect(getHostWarning({ ...VALUES, host }) !== undefined).toBe(isExpected);
});
