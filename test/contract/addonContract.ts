import { describeAccessContract } from './accessContract';
import type { AddonUnderTest } from './addonUnderTest';
import { describeSceneContract } from './sceneContract';
import { describeTakeContract } from './takeContract';
import { describeWireContract } from './wireContract';

/**
 * The behaviour in docs/protocol.md that the app relies on. It runs against FakeAddon and against Blender, so that a
 * test that passes with the fake says something about the real add-on.
 */
export function describeAddonContract(getAddon: () => AddonUnderTest) {
  describeAccessContract(getAddon);
  describeWireContract(getAddon);
  describeSceneContract(getAddon);
  describeTakeContract(getAddon);
}
