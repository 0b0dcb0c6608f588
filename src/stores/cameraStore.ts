import { computedStruct, makeAutoObservable } from 'mobx';

import type { AddonLink } from '@/link/addonLink';
import type { Command } from '@/link/commands';

import { createFailureNotice } from './commandFailures';
import type { ConnectionStore } from './connectionStore';
import type { LensStore } from './lensStore';
import type { NoticeStore } from './noticeStore';
import { STORE_OPTIONS } from './storeOptions';

interface Dependencies {
  connection: ConnectionStore;
  lens: LensStore;
  link: AddonLink;
  notices: NoticeStore;
}

/** The scene's cameras. Each command resolves to whether it succeeded. */
export class CameraStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this, { cameraNames: computedStruct }, STORE_OPTIONS);
  }

  get cameraNames(): readonly string[] {
    return this.dependencies.connection.scene?.cameraNames ?? [];
  }

  selectCamera(cameraName: string): Promise<boolean> {
    return this.switchCamera({ type: 'selectCamera', cameraName }, 'Couldn’t switch camera');
  }

  createCamera(): Promise<boolean> {
    return this.switchCamera({ type: 'createCamera' }, 'Couldn’t add a camera');
  }

  private async switchCamera(command: Command, failureTitle: string): Promise<boolean> {
    const { lens, link, notices } = this.dependencies;
    // Reset first, so that no pose carries one camera's focus to the next.
    lens.resetValues();
    const result = await link.sendCommand(command);
    if (result.status !== 'ok') {
      notices.showNotice(
        createFailureNotice(failureTitle, result, () => void this.switchCamera(command, failureTitle)),
      );
    }
    return result.status === 'ok';
  }
}
