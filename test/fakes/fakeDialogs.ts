import type { ChoiceDialog, DialogService } from '@/services/dialogs';
import type { Unsubscribe } from '@/services/subscription';

import { ListenerSet } from './listenerSet';

interface PendingDialog {
  dialog: ChoiceDialog<string>;
  resolveLabel(label: string | null): void;
}

export class FakeDialogs implements DialogService {
  /** As on iOS, a new alert covers the open one, which reappears afterwards. */
  private readonly stack: PendingDialog[] = [];
  private readonly listeners = new ListenerSet();

  get openDialog(): ChoiceDialog<string> | null {
    return this.stack.at(-1)?.dialog ?? null;
  }

  showChoiceDialog<Value extends string>(dialog: ChoiceDialog<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      this.stack.push({
        dialog,
        resolveLabel: (label) => resolve(dialog.options.find((option) => option.label === label)?.value ?? null),
      });
      this.listeners.emit();
    });
  }

  /** Presses the button with this label, or Cancel for null. */
  chooseOption(label: string | null): void {
    const pending = this.stack.at(-1);
    if (!pending) throw new Error(`chooseOption(${label}) was called with no open dialog`);
    const labels = pending.dialog.options.map((option) => option.label);
    if (label !== null && !labels.includes(label)) {
      throw new Error(`label must be one of [${labels.join(', ')}], got ${label}`);
    }
    this.stack.pop();
    pending.resolveLabel(label);
    this.listeners.emit();
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }
}
