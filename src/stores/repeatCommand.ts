import type { AddonLink } from '@/link/addonLink';
import type { Command } from '@/link/commands';

const REPEAT_INTERVAL_MS = 1000;

/** Sends `command` until the add-on accepts it. Returns a function that cancels the repetition. */
export function repeatCommand(link: AddonLink, command: Command, onAccepted?: () => void): () => void {
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendCommand(): Promise<void> {
    const result = await link.sendCommand(command);
    if (isCancelled) return;
    if (result.status === 'ok') onAccepted?.();
    else timer = setTimeout(sendCommand, REPEAT_INTERVAL_MS);
  }

  void sendCommand();
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
