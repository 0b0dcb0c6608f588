import { isDeepEqual } from 'remeda';

import type { Transport } from '@/link/addonLink';
import type { SceneState } from '@/link/incomingMessages';

import type { Endpoint } from './listener';
import { PreviewStream } from './previewStream';

const UDP_REPEAT_INTERVAL_MS = 1000;

export type SessionSceneState = Omit<SceneState, 'revision'>;

/** One approved client. */
export class Session {
  readonly endpoints: Partial<Record<Transport, Endpoint>> = {};
  /** The newest reply for each `requestId`; null when there is none to replay. */
  readonly cachedReplies = new Map<string, string | null>();
  readonly preview = new PreviewStream();
  lastMessageAtMs = Date.now();
  private revision = 0;
  private sceneState: SessionSceneState | null = null;
  private pushedRevision = 0;
  private pushedAtMs = 0;

  constructor(readonly usesExtension: boolean) {}

  hasEndpoint({ transport, host, port }: Endpoint): boolean {
    return this.endpoints[transport]?.host === host && this.endpoints[transport].port === port;
  }

  addRevision(sceneState: SessionSceneState): SceneState {
    if (!isDeepEqual(this.sceneState, sceneState)) this.revision += 1;
    this.sceneState = sceneState;
    return { ...sceneState, revision: this.revision };
  }

  pushSceneState(sceneState: SessionSceneState): void {
    const endpoint = this.endpoints.ws ?? this.endpoints.udp;
    if (!endpoint || !this.usesExtension) return;
    const fields = this.addRevision(sceneState);
    const isRepeatDue = endpoint.transport === 'udp' && Date.now() - this.pushedAtMs >= UDP_REPEAT_INTERVAL_MS;
    if (fields.revision === this.pushedRevision && !isRepeatDue) return;
    this.pushedRevision = fields.revision;
    this.pushedAtMs = Date.now();
    endpoint.send(JSON.stringify({ t: 'scene_state', ...fields }));
  }
}
