import { router } from 'expo-router';
import { observable, runInAction } from 'mobx';

import type { SocketAddress } from '@/services/sockets';

import { FakeAddon } from '../test/fakes/addon/fakeAddon';
import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { FakeDisplay } from '../test/fakes/fakeDisplay';
import { FakeFiles } from '../test/fakes/fakeFiles';
import { ColonnadeRenderer, type SceneView } from './colonnade';
import { EXCLUSIVE_FAULTS, type FaultName, FAULTS, restartAddon } from './faults';
import { PhoneMotion } from './phoneMotion';
import { PhoneScreen } from './phoneScreen';

export interface SimulatorOptions {
  /** File contents by name. */
  files?: Record<string, string>;
  faults?: FaultName[];
}

const LAPTOP = { host: '192.168.1.34', computerName: 'Laptop', computerId: '5e0c8f62-91ab-4d37-a6f4-2b7d13c9e805' };

/** An iPhone and two computers with Blender, built from the fakes that the tests use. */
export class Simulator {
  readonly services: FakeServices;
  readonly screen: PhoneScreen;
  readonly motion: PhoneMotion;
  readonly addon: FakeAddon;
  readonly addons: FakeAddon[];
  readonly activeFaults = observable.set<FaultName>();
  addonFollowsPhone = true;
  private renderer?: ColonnadeRenderer;

  constructor({ files, faults = [] }: SimulatorOptions = {}) {
    this.services = createFakeServices({ display: new FakeDisplay('portrait'), files: new FakeFiles(files) });
    const { display, sockets, tracker } = this.services;
    const renderFrame = (view: SceneView): string => this.renderScene(view);
    this.screen = new PhoneScreen(display);
    this.motion = new PhoneMotion(tracker, display);
    this.addon = new FakeAddon(sockets, { renderFrame });
    this.addons = [this.addon, new FakeAddon(sockets, { renderFrame, ...LAPTOP })];
    for (const addon of this.addons) {
      addon.updateScene({ fileName: 'colonnade.blend' });
      addon.start();
    }
    this.setFault('No scene camera', false);
    for (const name of faults) this.setFault(name, true);
  }

  /** Returns the options that recreate the current files and faults. An app always launches in the foreground. */
  getOptions(): SimulatorOptions {
    const faults = [...this.activeFaults].filter((name) => name !== 'In background');
    return { files: Object.fromEntries(this.services.files.contents), faults };
  }

  setFault(name: FaultName, active: boolean): void {
    const exclusiveNames = EXCLUSIVE_FAULTS.find((names) => names.includes(name));
    const conflictingName = exclusiveNames?.find((exclusiveName) => this.activeFaults.has(exclusiveName));
    if (active && conflictingName) this.setFault(conflictingName, false);
    runInAction(() => (active ? this.activeFaults.add(name) : this.activeFaults.delete(name)));
    FAULTS[name](this, active);
  }

  /** Moves the first computer to the address that the app connects to, so that any typed address works. */
  moveAddon({ host, port }: SocketAddress): void {
    const isAddressUsed = this.addons.some(({ options }) => options.host === host && options.port === port);
    if (isAddressUsed || !this.addonFollowsPhone) return;
    Object.assign(this.addon.options, { host, port });
    restartAddon(this.addon);
  }

  readonly renderCameraImage = (): string => {
    const { width, height } = this.screen.frame;
    return this.renderScene({ ...this.motion.getPose(), width, height, focalLengthMm: 26 });
  };

  scanPairingCode(): void {
    router.push({ pathname: '/pair', params: this.addon.getPairingParameters() });
  }

  denyPhone(): void {
    for (const addon of this.addons) addon.denyDevice();
  }

  failTrackingSession(): void {
    this.services.tracker.emitSessionEvent({ type: 'failed', message: 'A required sensor failed.' });
  }

  eraseAppData(): void {
    this.services.files.contents.clear();
    runInAction(() => this.activeFaults.clear());
    location.assign('/');
  }

  private renderScene(view: SceneView): string {
    this.renderer ??= new ColonnadeRenderer();
    // Without sway, no later call would collect the new image.
    return this.renderer.renderJpegBase64(view, { allowPreviousImage: this.motion.swayEnabled });
  }
}
