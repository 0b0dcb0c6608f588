import { launchApp, PROFILE_FIELDS } from './storeFixture';

const COMPUTER = { host: '192.168.1.20', port: 9000, computerId: 'computer-a', computerName: 'Studio PC' };

test('a computer at a new address keeps its profile and token', async () => {
  const { profiles } = await launchApp();
  const { id, token } = profiles.getProfile(profiles.saveComputer(COMPUTER));

  profiles.saveComputer({ ...COMPUTER, host: '192.168.1.99' });

  expect(profiles.all).toMatchObject([{ id, token, host: '192.168.1.99' }]);
});

test('a detected computer matches the profile that was typed for its address', async () => {
  const { profiles } = await launchApp();
  const { id } = profiles.createProfile(PROFILE_FIELDS);

  expect(profiles.saveComputer(COMPUTER)).toBe(id);
});

test.each([
  ['another computer at a saved address', { computerId: 'computer-b' }],
  ['a second Blender on a saved computer', { port: 9100 }],
])('%s gets its own profile', async (_description, changes) => {
  const { profiles } = await launchApp();
  profiles.saveComputer(COMPUTER);

  profiles.saveComputer({ ...COMPUTER, ...changes });

  expect(profiles.all).toHaveLength(2);
});

test('a long computer name is cut to 40 whole characters', async () => {
  const { profiles } = await launchApp();

  profiles.saveComputer({ ...COMPUTER, computerName: '🎬'.repeat(50) });

  expect(profiles.all[0].name).toBe('🎬'.repeat(40));
});
