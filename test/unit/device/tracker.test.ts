import { tracker } from '@/device/tracker';

import { ArTracking } from '../../../modules/ar-tracking';

jest.mock('../../../modules/ar-tracking', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return { ArTracking: new EventEmitter() };
});

test('sets an absent limitedReason to null', () => {
  const sample = { timestampSeconds: 1, position: [0, 0, 0], rotation: [0, 0, 0, 1], trackingState: 'normal' };
  const listener = jest.fn();
  tracker.addSampleListener(listener);

  ArTracking.emit('sample', sample);

  expect(listener).toHaveBeenCalledWith({ ...sample, limitedReason: null });
});

describe.each([
  ['sessionInterrupted', undefined, { type: 'interrupted' }],
  ['sessionResumed', undefined, { type: 'resumed' }],
  ['sessionFailed', { message: 'Sensor failed' }, { type: 'failed', message: 'Sensor failed' }],
])('%s', (eventName, payload, expectedEvent) => {
  test('reaches the session listener', () => {
    const listener = jest.fn();
    tracker.addSessionListener(listener);

    ArTracking.emit(eventName, payload);

    expect(listener).toHaveBeenCalledWith(expectedEvent);
  });

  test('does not reach a removed listener', () => {
    const listener = jest.fn();
    const unsubscribe = tracker.addSessionListener(listener);
    unsubscribe();

    ArTracking.emit(eventName, payload);

    expect(listener).not.toHaveBeenCalled();
  });
});
