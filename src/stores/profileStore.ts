import { makeAutoObservable } from 'mobx';

import type { DiscoveredComputer } from '@/link/discovery';
import type { SystemService } from '@/services/system';
import { decodeRecords } from '@/storage/decoders';
import { MAX_PROFILE_NAME_LENGTH, profileSchema, type ConnectionProfile, type ProfileFields } from '@/storage/profile';
import type { VersionedFile } from '@/storage/versionedFile';

import { STORE_OPTIONS } from './storeOptions';

export class ProfileStore {
  all: readonly ConnectionProfile[] = [];

  constructor(
    private readonly file: VersionedFile,
    private readonly system: SystemService,
  ) {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  async loadProfiles(): Promise<void> {
    this.setProfiles((await this.file.load(decodeRecords(profileSchema))) ?? []);
  }

  getProfile(profileId: string | null): ConnectionProfile | null {
    return this.all.find((profile) => profile.id === profileId) ?? null;
  }

  /** Returns the profile with this address, else the profile of the same Blender at an earlier address. */
  findComputerProfile({ host, port, computerId }: DiscoveredComputer): ConnectionProfile | null {
    const samePortProfiles = this.all.filter((profile) => profile.port === port);
    const sameHostProfiles = samePortProfiles.filter((profile) => profile.host === host);
    if (computerId === null) return sameHostProfiles[0] ?? null;
    // DHCP can give a saved address to another computer, so a matching host alone is not enough.
    return (
      sameHostProfiles.find((profile) => profile.computerId === null || profile.computerId === computerId) ??
      samePortProfiles.find((profile) => profile.computerId === computerId) ??
      null
    );
  }

  createProfile(fields: ProfileFields): ConnectionProfile {
    const profile: ConnectionProfile = {
      ...fields,
      id: this.system.createUuid(),
      token: this.system.createUuid(),
      computerId: null,
      lastConnectedAt: null,
      addonVersion: null,
    };
    this.saveProfiles([...this.all, profile]);
    return profile;
  }

  /** Creates a profile for a detected or paired computer, or updates its address. Returns the profile's id. */
  saveComputer(computer: DiscoveredComputer): string {
    const { host, port, computerId } = computer;
    const profile =
      this.findComputerProfile(computer) ??
      this.createProfile({ name: getDefaultProfileName(computer), host, port, transport: 'auto' });
    this.updateProfile(profile.id, { host, computerId: computerId ?? profile.computerId });
    return profile.id;
  }

  updateProfile(profileId: string, changes: Partial<Omit<ConnectionProfile, 'id' | 'token'>>): void {
    this.saveProfiles(this.all.map((profile) => (profile.id === profileId ? { ...profile, ...changes } : profile)));
  }

  deleteProfile(profileId: string): void {
    this.saveProfiles(this.all.filter((profile) => profile.id !== profileId));
  }

  private saveProfiles(profiles: readonly ConnectionProfile[]): void {
    this.setProfiles(profiles);
    this.file.save(() => this.all);
  }

  private setProfiles(profiles: readonly ConnectionProfile[]): void {
    this.all = profiles;
  }
}

export function getDefaultProfileName({ computerName, host }: DiscoveredComputer): string {
  return [...(computerName?.trim() || host)].slice(0, MAX_PROFILE_NAME_LENGTH).join('');
}
