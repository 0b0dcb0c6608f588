import type { FakeAddon } from './fakeAddon';
import type { Endpoint } from './listener';
import { type AppCommand, encodeReply, type Envelope, type Pose, ProtocolError, type Reply } from './messages';
import { bakeTake, focusCamera, runSceneCommand } from './sceneCommands';
import type { Session, SessionSceneState } from './session';

const CONTROL_TIMEOUT_MS = 10_000;
/** Refused during a take or a bake, as is starting a take. */
const EXCLUSIVE_COMMANDS = [
  'smooth',
  'bake',
  'play_take',
  'set_active_take',
  'delete_take',
  'select_camera',
  'create_camera',
];

type SendReply = (reply: Reply | ProtocolError) => void;

/** Tracks which session has control, and runs each command once. */
export class CommandRunner {
  private controller: Session | null = null;
  private bake: { steps: Generator<Reply, Reply>; sendReply: SendReply } | null = null;

  constructor(private readonly addon: FakeAddon) {}

  getControlOwner(session: Session): SessionSceneState['controlOwner'] {
    if (this.addon.busy) return 'other';
    if (!this.controller) return 'none';
    return this.controller === session ? 'self' : 'other';
  }

  handlePose(pose: Pose, session: Session): void {
    this.grantImplicitControl(session);
    if (pose.takeId !== undefined || this.getControlOwner(session) === 'self') this.addon.scene.applyPose(pose);
  }

  handleCommand(command: AppCommand, request: Envelope, session: Session, endpoint: Endpoint): void {
    const { requestId } = request;
    if (requestId !== undefined) {
      const cachedReply = session.cachedReplies.get(requestId);
      if (cachedReply) endpoint.send(cachedReply);
      if (cachedReply !== undefined) return;
      session.cachedReplies.set(requestId, null);
    }

    const sendReply: SendReply = (reply) => {
      const isOk = !(reply instanceof ProtocolError) && reply.type === 'ok';
      const isProgress = !(reply instanceof ProtocolError) && reply.type === 'progress';
      const needsExtension = isProgress || (isOk && (command.type === 'rec' || command.type === 'focus'));
      if (needsExtension && !session.usesExtension) return;
      const text = encodeReply(reply, request, session.usesExtension);
      if (requestId !== undefined) session.cachedReplies.set(requestId, text);
      endpoint.send(text);
    };

    const fault = this.addon.commandFaults.get(command.type);
    this.addon.commandFaults.delete(command.type);
    if (fault === 'ignore') return;
    try {
      sendReply(fault ?? this.runCommand(command, session, endpoint, sendReply));
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      sendReply(error);
    }
  }

  advanceBake(): void {
    if (!this.bake) return;
    const step = this.bake.steps.next();
    this.bake.sendReply(step.value);
    if (step.done) this.bake = null;
  }

  expireControl(): void {
    if (this.controller && Date.now() - this.controller.lastMessageAtMs >= CONTROL_TIMEOUT_MS) this.endControl();
  }

  private endControl(): void {
    if (!this.controller) return;
    this.controller = null;
    this.addon.scene.interruptTake();
    this.addon.updateScene({ playback: null });
  }

  /** A base client has no `acquire_control`. */
  private grantImplicitControl(session: Session): void {
    if (session.usesExtension || this.getControlOwner(session) !== 'none') return;
    this.controller = session;
    this.addon.scene.beginStream(`base-${Date.now()}`);
  }

  private checkPreconditions(command: AppCommand, session: Session): void {
    const startsTake = command.type === 'rec' && command.on && !this.addon.scene.isRecordingTake(command.takeId);
    if (startsTake) this.grantImplicitControl(session);
    const controlOwner = this.getControlOwner(session);
    if (controlOwner === 'other') throw new ProtocolError('busy', 'another device has control');
    if (startsTake && controlOwner === 'none') throw new ProtocolError('control_required', 'rec needs acquire_control');
    if ((startsTake || EXCLUSIVE_COMMANDS.includes(command.type)) && (this.bake || this.addon.scene.isRecording)) {
      throw new ProtocolError('operation_in_progress', 'a take is recording or a bake is running');
    }
  }

  private runCommand(command: AppCommand, session: Session, endpoint: Endpoint, sendReply: SendReply): Reply {
    this.checkPreconditions(command, session);
    const { scene, surfaceDistanceMeters } = this.addon;
    switch (command.type) {
      case 'acquire_control':
        this.controller = session;
        scene.beginStream(command.streamId);
        return { type: 'ok' };
      case 'release_control':
        this.endControl();
        return { type: 'ok' };
      case 'start_preview':
        if (endpoint.transport === 'udp') throw new ProtocolError('websocket_required', 'preview needs a WebSocket');
        session.preview.start(command.longSidePixels);
        return { type: 'ok' };
      case 'stop_preview':
        session.preview.stop();
        return { type: 'ok' };
      case 'bake':
        this.bake = { steps: bakeTake(scene.getTake(command)), sendReply };
        return { type: 'progress', fraction: 0 };
      case 'focus':
        return focusCamera(scene, command, surfaceDistanceMeters);
      default:
        return runSceneCommand(scene, command);
    }
  }
}
