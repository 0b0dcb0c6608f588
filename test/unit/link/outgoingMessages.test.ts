import { omit } from 'remeda';

import type { Command } from '@/link/commands';
import {
  encodeCommand,
  encodeDiscoveryProbe,
  encodeHello,
  encodePing,
  encodePose,
  encodePreviewAck,
} from '@/link/outgoingMessages';

import examples from '../../../docs/protocol-examples.json';
import { parseEnvelope, validateMessage } from '../../fakes/addon/messages';
import { TARGET } from './linkFixture';

const takeId = '6f1c2a9e-4b7d-4e0a-9c35-1d8f5b2e7a40';
const actionName = 'CamAction.003';
const target = { ...TARGET, deviceName: 'iPhone 17 Pro', token: '0d9e8c47-3a61-4b52-a7f8-e25c14b6903d' };
const pose = {
  sequenceNumber: 4812,
  timestampSeconds: 1712.334,
  position: [0.12, 1.5, -0.03],
  rotation: [0.01, 0.7, 0, 0.71],
  focalLengthMm: 35,
  recenterCount: 1,
} as const;

test.each<Command>([
  { type: 'acquireControl', streamId: '9a41e6b8-0c2f-47d3-b5e7-38f6a1c0d924' },
  { type: 'releaseControl' },
  { type: 'startTake', takeId, name: 'Take 3', fps: 25, firstSequenceNumber: 4812, startTimestampSeconds: 1712.334 },
  { type: 'stopTake', takeId, lastSequenceNumber: 5051 },
  { type: 'stopTake', takeId },
  { type: 'focus', focusDistanceMeters: 2.4 },
  { type: 'focus', focusDistanceMeters: 2, normalizedPoint: { x: 0.25, y: 0.75 }, measureOnly: true },
  { type: 'smoothTake', takeId, actionName, strength: 0.5 },
  { type: 'bakeTake', takeId, actionName },
  { type: 'getTake', takeId },
  { type: 'setActiveTake', takeId },
  { type: 'renameTake', takeId, name: '屋上 "wide" 🎬' },
  { type: 'deleteTake', takeId },
  { type: 'playTake', takeId, paused: false },
  { type: 'playTake', takeId, paused: true, frame: 42 },
  { type: 'stopPlayback' },
  { type: 'selectCamera', cameraName: 'Close-up' },
  { type: 'createCamera' },
  { type: 'startPreview', longSidePixels: 960 },
  { type: 'stopPreview' },
])('encodes command $# of type $type as documented', (command) => {
  const documentedCommands = examples.toAddon.map((example) => omit(example, ['requestId']));

  expect(documentedCommands).toContainEqual(JSON.parse(encodeCommand(command, undefined)));
});

test.each([
  ['hello', encodeHello(target, 'ws')],
  ['hello with a pairing code', encodeHello({ ...target, pairingCode: 'k7Qm2xVd9LpA' }, 'udp')],
  ['a discovery probe', encodeDiscoveryProbe()],
  ['ping', encodePing(17)],
  ['preview_ack', encodePreviewAck(31)],
  ['a pose with lens values', encodePose({ ...pose, focusDistanceMeters: 2.4, fStop: 2.8, depthOfFieldEnabled: true })],
  ['a resent pose', encodePose({ ...pose, takeId })],
])('encodes %s as documented', (_, text) => {
  expect(examples.toAddon).toContainEqual(JSON.parse(text));
});

test('truncates the device name to 100 code points', () => {
  const hello = JSON.parse(encodeHello({ ...target, deviceName: '🎥'.repeat(150) }, 'ws'));

  expect(hello.deviceName).toBe('🎥'.repeat(100));
});

test.each(examples.toAddon)('FakeAddon accepts documented example $# of type $t', (example) => {
  expect(validateMessage(parseEnvelope(JSON.stringify(example), true)).type).toBe(example.t);
});
