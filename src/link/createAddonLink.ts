import { EventEmitter } from 'eventemitter3';
import { isDeepEqual } from 'remeda';

import type { SocketFactory } from '@/services/sockets';

import type { AddonLink, LinkEvents, LinkState } from './addonLink';
import { CommandDispatcher } from './commandDispatcher';
import { Connection } from './connection';
import type { IncomingMessage, SceneState } from './incomingMessages';
import { createDisconnectedState } from './linkState';
import { encodePreviewAck } from './outgoingMessages';

const NO_REVISION = -1;

export function createAddonLink(sockets: SocketFactory, createUuid: () => string): AddonLink {
  let connection: Connection | null = null;
  let state = createDisconnectedState('idle');
  let sceneRevision = NO_REVISION;
  const emitter = new EventEmitter<keyof LinkEvents>();
  const dispatcher = new CommandDispatcher((text) => connection?.send(text), createUuid);

  function emitEvent<Name extends keyof LinkEvents>(name: Name, event: LinkEvents[Name]): void {
    emitter.emit<keyof LinkEvents>(name, event);
  }

  function setScene(scene: SceneState): void {
    sceneRevision = scene.revision;
    emitEvent('scene', scene);
  }

  function setState(nextState: LinkState, initialScene?: SceneState): void {
    const reportingConnection = connection;
    if (initialScene) setScene(initialScene);
    // A scene listener may have closed or replaced the connection.
    if (connection !== reportingConnection || isDeepEqual(state, nextState)) return;
    state = nextState;
    if (state.status !== 'live') {
      sceneRevision = NO_REVISION;
      dispatcher.cancelPendingRequests();
    }
    emitEvent('state', state);
  }

  function handleMessage(message: IncomingMessage): void {
    switch (message.type) {
      case 'reply':
      case 'error':
      case 'progress':
        dispatcher.handleResponse(message);
        break;
      case 'sceneState':
        if (message.scene.revision > sceneRevision) setScene(message.scene);
        break;
      case 'previewFrame':
        emitEvent('previewFrame', message.frame);
        break;
    }
  }

  return {
    connect(target) {
      connection?.close();
      connection = new Connection(sockets, target, {
        onState: setState,
        onStatistics: (statistics) => emitEvent('statistics', statistics),
        onMessage: handleMessage,
      });
      connection.open();
    },
    disconnect() {
      connection?.close();
      connection = null;
      setState(createDisconnectedState('idle'));
    },
    getState: () => state,
    addListener(name, listener) {
      emitter.on<keyof LinkEvents>(name, listener);
      return () => emitter.off<keyof LinkEvents>(name, listener);
    },
    sendPose: (pose) => connection?.sendPose(pose),
    sendCommand: (command, onProgress) => dispatcher.sendCommand(command, state, onProgress),
    acknowledgePreviewFrame: (frameId) => connection?.send(encodePreviewAck(frameId)),
  };
}
