import type { LinkState } from './addonLink';
import type { Command, CommandResult } from './commands';
import { COMMAND_TIMEOUT_MS, UDP_RESEND_INTERVAL_MS } from './constants';
import type { CommandResponse } from './incomingMessages';
import { encodeCommand, REQUEST_TYPES } from './outgoingMessages';
import { Timer } from './timer';

interface PendingRequest {
  /** Undefined for a base add-on, whose reply belongs to the oldest request of its type. */
  requestId: string | undefined;
  requestType: string;
  reportProgress(fraction: number): void;
  resolve(result: CommandResult): void;
}

function getBaseProtocolSupport(command: Command): 'answered' | 'unanswered' | 'unsupported' {
  switch (command.type) {
    case 'stopTake':
    case 'smoothTake':
    case 'bakeTake':
      return 'answered';
    case 'startTake':
      return 'unanswered';
    case 'focus':
      // A base add-on would ignore `measureOnly` and change the focus.
      return command.measureOnly ? 'unsupported' : 'unanswered';
    default:
      return 'unsupported';
  }
}

/** Sends commands, and resolves each with its reply, a timeout or a disconnect. */
export class CommandDispatcher {
  private readonly pendingRequests = new Set<PendingRequest>();

  constructor(
    private readonly send: (text: string) => void,
    private readonly createUuid: () => string,
  ) {}

  async sendCommand(
    command: Command,
    { addon, transport }: LinkState,
    onProgress?: (fraction: number) => void,
  ): Promise<CommandResult> {
    if (!addon) return { status: 'disconnected' };
    const support = addon.supportsExtension ? 'answered' : getBaseProtocolSupport(command);
    if (support === 'unsupported') return { status: 'unsupported' };

    const requestId = addon.supportsExtension ? this.createUuid() : undefined;
    const text = encodeCommand(command, requestId);
    this.send(text);
    if (support === 'unanswered') return { status: 'ok' };

    return new Promise((resolve) => {
      const timeoutTimer = new Timer();
      const resendTimer = new Timer();
      const restartTimeout = () =>
        timeoutTimer.startTimeout(() => request.resolve({ status: 'timeout' }), COMMAND_TIMEOUT_MS);
      const request: PendingRequest = {
        requestId,
        requestType: REQUEST_TYPES[command.type],
        reportProgress: (fraction) => {
          restartTimeout();
          onProgress?.(fraction);
        },
        resolve: (result) => {
          timeoutTimer.cancel();
          resendTimer.cancel();
          this.pendingRequests.delete(request);
          resolve(result);
        },
      };
      this.pendingRequests.add(request);
      restartTimeout();
      // A base add-on has no reply cache, so it would run a resent command twice.
      if (addon.supportsExtension && transport === 'udp') {
        resendTimer.startInterval(() => this.send(text), UDP_RESEND_INTERVAL_MS);
      }
    });
  }

  handleResponse(response: CommandResponse): void {
    const request = Array.from(this.pendingRequests).find(
      ({ requestId, requestType }) => requestId === response.requestId && requestType === response.requestType,
    );
    if (!request) return;
    if (response.type === 'progress') request.reportProgress(response.fraction);
    else if (response.type === 'reply') request.resolve({ status: 'ok', ...response.reply });
    else request.resolve({ status: 'error', errorCode: response.errorCode, message: response.message });
  }

  cancelPendingRequests(): void {
    this.pendingRequests.forEach((request) => request.resolve({ status: 'disconnected' }));
  }
}
