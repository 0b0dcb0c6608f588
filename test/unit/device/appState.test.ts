import { AppState } from 'react-native';

import { appState } from '@/device/appState';

test.each([
  ['nothing for a system prompt', ['inactive', 'active'], []],
  ['leaving the foreground once', ['inactive', 'background'], [false]],
  ['returning to the foreground once', ['background', 'inactive', 'active'], [false, true]],
])('reports %s', (_title, states, expectedEvents) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const events = [];
  appState.addForegroundListener((isForeground) => events.push(isForeground));

  for (const state of states) addEventListener.mock.lastCall[1](state);

  expect(events).toEqual(expectedEvents);
});
