import type { ConnectionProfile } from '@/storage/profile';
import type { Take } from '@/storage/take';

export function createStoredProfile(overrides: Partial<ConnectionProfile> = {}): ConnectionProfile {
  return {
    id: 'studio',
    name: 'Studio PC',
    host: '192.168.1.20',
    port: 9000,
    transport: 'auto',
    lastConnectedAt: null,
    addonVersion: null,
    token: 'studio-token',
    computerId: null,
    ...overrides,
  };
}

export function createStoredTake(takeNumber: number, overrides: Partial<Take> = {}): Take {
  return {
    id: `take-${takeNumber}`,
    profileId: 'studio',
    computerId: null,
    fileName: 'rooftop.blend',
    takeNumber,
    name: `Take ${takeNumber}`,
    startedAt: new Date().toISOString(),
    durationMs: 4000,
    fps: 24,
    frameCount: 97,
    actionName: `CamAction.${takeNumber}`,
    smoothed: false,
    smoothingStrength: 0,
    baked: false,
    starred: false,
    hasThumbnail: false,
    status: 'saved',
    failureReason: null,
    stopPending: false,
    renamePending: false,
    ...overrides,
  };
}

/** Returns what Blender reports about `take`. */
export function createTakeSummary({ id, name, actionName, frameCount, durationMs, smoothingStrength, baked }: Take) {
  return { takeId: id, name, actionName, frameCount, durationSeconds: durationMs / 1000, smoothingStrength, baked };
}

export function createStoredFiles(profiles: ConnectionProfile[], takes: Take[] = []) {
  return {
    'profiles.json': JSON.stringify({ version: 1, data: profiles }),
    'settings.json': JSON.stringify({ version: 1, data: { activeProfileId: profiles[0]?.id ?? null } }),
    'takes.json': JSON.stringify({ version: 1, data: takes }),
  };
}
