import { advanceTime, createLinkFixture, createLiveFixture, createScriptedFixture } from './linkFixture';

describe.each(['auto', 'ws', 'udp'] as const)('with transport %s', (transport) => {
  async function createRefusedFixture() {
    const fixture = createLinkFixture({ requiresApproval: true });
    await fixture.connectLink({ transport });
    return fixture;
  }

  test('stays connecting for as long as approval is pending', async () => {
    const { events } = await createRefusedFixture();

    await advanceTime(30_000);

    expect(events.state).toMatchObject([
      { status: 'connecting', issue: null },
      { status: 'connecting', issue: 'approvalRequired' },
    ]);
  });

  test('repeats a refused hello once a second on one socket', async () => {
    const { sockets, addon } = await createRefusedFixture();
    addon.clearMessages();

    await advanceTime(5500);

    expect(addon.getMessages('hello')).toHaveLength(5);
    expect(sockets.openSocketCount).toBe(1);
  });

  test('goes live within a second of approval', async () => {
    const { addon, link } = await createRefusedFixture();

    addon.approveDevice();
    await advanceTime(1000);

    expect(link.getState()).toMatchObject({ status: 'live', issue: null });
  });

  test('is lost when the add-on stops while approval is pending', async () => {
    const { addon, link } = await createRefusedFixture();

    addon.stop();
    await advanceTime(3000);

    expect(link.getState()).toMatchObject({ status: 'lost', issue: 'notResponding' });
  });
});

test.each([
  ['approval_required', 'approvalRequired'],
  ['approval_denied', 'approvalDenied'],
  ['busy', 'busy'],
  ['limit_exceeded', 'busy'],
  [undefined, 'closedByAddon'],
])('reports a refusal with errorCode %s as %s', async (errorCode, issue) => {
  const { link, sendToPhone } = await createScriptedFixture();

  await sendToPhone({ t: 'err', of: 'hello', msg: 'refused', errorCode });

  expect(link.getState()).toMatchObject({ status: 'connecting', issue });
});

test('keeps waiting for approval through a 2 s UDP outage', async () => {
  const { sockets, connectLink, getStatuses } = createLinkFixture({ requiresApproval: true });
  await connectLink({ transport: 'udp' });

  sockets.dropFilter = () => true;
  await advanceTime(2000);
  sockets.dropFilter = null;
  await advanceTime(3000);

  expect(getStatuses()).not.toContain('lost');
});

test('stays reconnecting when a restarted add-on is busy', async () => {
  const { addon, link } = await createLiveFixture();

  addon.stop();
  addon.busy = true;
  addon.start();
  await advanceTime(30_000);

  expect(link.getState()).toMatchObject({ status: 'reconnecting', issue: 'busy' });
});
