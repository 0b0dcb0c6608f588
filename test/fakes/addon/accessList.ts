import { ProtocolError } from './messages';

type Approval = 'pending' | 'approved' | 'denied';

/** The approval of each client, by its token or, without one, its IP address. */
export class AccessList {
  private readonly approvals = new Map<string, Approval>();
  private pairingCount = 0;

  get pairingCode(): string {
    return `pairing-code-${this.pairingCount + 1}`;
  }

  /** Throws the refusal unless the client is approved or presents the current pairing code. */
  authorizeClient(clientId: string, pairingCode: string | undefined): void {
    if (this.approvals.get(clientId) === 'approved') return;
    if (pairingCode === this.pairingCode) {
      this.pairingCount += 1;
      this.approvals.set(clientId, 'approved');
      return;
    }
    if (this.approvals.get(clientId) === 'denied') throw new ProtocolError('approval_denied', 'the device was denied');
    this.approvals.set(clientId, 'pending');
    throw new ProtocolError('approval_required', 'the device is not approved');
  }

  /** Applies `decision` to every client that was refused. */
  answerPendingRequests(decision: 'approved' | 'denied'): void {
    this.approvals.forEach((approval, clientId) => {
      if (approval !== 'approved') this.approvals.set(clientId, decision);
    });
  }

  forgetClients(): void {
    this.approvals.clear();
  }

  /** Only approvals outlive the server. */
  forgetRefusals(): void {
    this.approvals.forEach((approval, clientId) => {
      if (approval !== 'approved') this.approvals.delete(clientId);
    });
  }
}
