import type { AddonInfo, LinkIssue, LinkState, LinkStatus, Transport } from './addonLink';

export function createDisconnectedState(
  status: Exclude<LinkStatus, 'live'>,
  issue: LinkIssue | null = null,
): LinkState {
  return { status, transport: null, udpLegacy: false, issue, addon: null };
}

export function createLiveState(transport: Transport, addon: AddonInfo): LinkState {
  return { status: 'live', transport, udpLegacy: transport === 'udp' && !addon.supportsExtension, issue: null, addon };
}

/** Maps the `errorCode` of a refused `hello`. */
export function getRefusalIssue(errorCode: string | null): LinkIssue {
  switch (errorCode) {
    case 'approval_required':
      return 'approvalRequired';
    case 'approval_denied':
      return 'approvalDenied';
    case 'busy':
    case 'limit_exceeded': // Other devices fill the list of pending approvals.
      return 'busy';
    default:
      return 'closedByAddon';
  }
}
