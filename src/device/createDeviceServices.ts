import type { Services } from '@/services';

import { CameraPreviewView } from '../../modules/ar-tracking';
import { accessibility } from './accessibility';
import { appState } from './appState';
import { dialogs } from './dialogs';
import { display } from './display';
import { createFileService } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { system } from './system';
import { tracker } from './tracker';
import { openUdpSocket } from './udpSocket';
import { openWebSocket } from './webSocket';

export function createDeviceServices(): Services {
  return {
    accessibility,
    appState,
    CameraView: CameraPreviewView,
    dialogs,
    display,
    files: createFileService(),
    haptics,
    network,
    sockets: { openUdpSocket, openWebSocket },
    system,
    tracker,
  };
}
