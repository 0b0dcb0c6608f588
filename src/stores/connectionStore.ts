import { compareStructural, computedStruct, makeAutoObservable, observableStruct, reaction } from 'mobx';
import { isDeepEqual } from 'remeda';

import type { AddonLink, LinkIssue, LinkState, LinkStatistics, LinkTarget } from '@/link/addonLink';
import { isSameSubnet } from '@/link/addresses';
import type { SceneState } from '@/link/incomingMessages';
import type { Services } from '@/services';
import type { NetworkStatus } from '@/services/network';
import type { Unsubscribe } from '@/services/subscription';
import type { ConnectionProfile } from '@/storage/profile';
import type { Take } from '@/storage/take';

import type { PhoneStore } from './phoneStore';
import type { ProfileStore } from './profileStore';
import type { SettingsStore } from './settingsStore';
import { STORE_OPTIONS } from './storeOptions';

export type ConnectionIssue = LinkIssue | 'wifiOff' | 'differentNetwork';

interface Dependencies {
  link: AddonLink;
  phone: PhoneStore;
  profiles: ProfileStore;
  services: Services;
  settings: SettingsStore;
}

const EMPTY_STATISTICS: LinkStatistics = { latencyMs: null, posesPerSecond: 0 };
const REFUSALS: readonly (LinkIssue | null)[] = ['approvalRequired', 'approvalDenied', 'busy'];

/** Keeps the link connected to the selected profile while the app is in the foreground. */
export class ConnectionStore {
  state: LinkState;
  statistics = EMPTY_STATISTICS;
  /** Null unless the link is live with an add-on that speaks the extension. */
  scene: SceneState | null = null;
  private profileId: string | null = null;
  private pairingCode: string | undefined = undefined;
  /** The network on which the add-on last answered, which can be a hotspot or a routed subnet. */
  private workingNetwork: NetworkStatus | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.state = dependencies.link.getState();
    makeAutoObservable(this, { statistics: observableStruct, playback: computedStruct }, STORE_OPTIONS);
  }

  get profile(): ConnectionProfile | null {
    return this.dependencies.profiles.getProfile(this.profileId);
  }

  get isLive(): boolean {
    return this.state.status === 'live';
  }

  /** The add-on answered `hello`, if only to refuse it. */
  get isAnswered(): boolean {
    return this.isLive || REFUSALS.includes(this.state.issue);
  }

  get supportsExtension(): boolean {
    return this.state.addon?.supportsExtension ?? false;
  }

  get cameraName(): string | null {
    return (this.scene ?? this.state.addon)?.cameraName ?? null;
  }

  get sceneFps(): number | null {
    return (this.scene ?? this.state.addon)?.sceneFps ?? null;
  }

  get fileName(): string | null {
    return this.scene?.fileName ?? null;
  }

  get activeTakeId(): string | null {
    return this.scene?.activeTakeId ?? null;
  }

  get playback(): SceneState['playback'] {
    return this.scene?.playback ?? null;
  }

  get issue(): ConnectionIssue | null {
    const { network } = this.dependencies.phone;
    if (isDeepEqual(network, this.workingNetwork)) return this.state.issue;
    if (!network.wifiConnected) return 'wifiOff';
    const isOtherSubnet = this.profile && network.ipAddress && !isSameSubnet(network.ipAddress, this.profile.host);
    return isOtherSubnet && this.state.issue ? 'differentNetwork' : this.state.issue;
  }

  addSubscriptions(): Unsubscribe[] {
    const { link } = this.dependencies;
    return [
      link.addListener('state', this.setState),
      link.addListener('scene', this.setScene),
      link.addListener('statistics', this.setStatistics),
      reaction(this.getTarget, this.applyTarget, { equals: compareStructural }),
      () => link.disconnect(),
    ];
  }

  /** Returns whether `take` was recorded on the selected computer. */
  isSourceOf(take: Take): boolean {
    return (
      take.profileId === this.profileId || (take.computerId !== null && take.computerId === this.profile?.computerId)
    );
  }

  /** Starts a new connection, also when `profileId` is already selected. */
  connectProfile(profileId: string, pairingCode?: string): void {
    const previousTarget = this.getTarget();
    this.profileId = profileId;
    this.pairingCode = pairingCode;
    this.workingNetwork = null;
    this.dependencies.settings.setOptions({ activeProfileId: profileId });
    if (isDeepEqual(previousTarget, this.getTarget())) this.applyTarget(previousTarget);
  }

  disconnectProfile(): void {
    this.profileId = null;
    this.workingNetwork = null;
  }

  private getTarget(): LinkTarget | null {
    const { phone, services } = this.dependencies;
    if (!this.profile || !phone.isForeground) return null;
    const { host, port, transport, token } = this.profile;
    return { host, port, transport, token, deviceName: services.system.deviceName, pairingCode: this.pairingCode };
  }

  private applyTarget(target: LinkTarget | null): void {
    if (target) this.dependencies.link.connect(target);
    else this.dependencies.link.disconnect();
  }

  private setState(state: LinkState): void {
    const { phone, profiles } = this.dependencies;
    const wasAnswered = this.isAnswered;
    const wasLive = this.isLive;
    this.state = state;
    if (this.isAnswered && !wasAnswered) this.workingNetwork = phone.network;
    if (!this.isLive) {
      this.scene = null;
      this.statistics = EMPTY_STATISTICS;
    } else if (!wasLive && this.profile && state.addon) {
      profiles.updateProfile(this.profile.id, {
        lastConnectedAt: new Date().toISOString(),
        addonVersion: state.addon.version,
        computerId: state.addon.computerId,
      });
    }
  }

  private setScene(scene: SceneState): void {
    this.scene = scene;
  }

  private setStatistics(statistics: LinkStatistics): void {
    this.statistics = statistics;
  }
}
