/** Holds at most one scheduled callback: scheduling another cancels the previous one. */
export class Timer {
  private cancelCallback: (() => void) | null = null;

  startTimeout(callback: () => void, delayMs: number): void {
    this.cancel();
    const handle = setTimeout(callback, delayMs);
    this.cancelCallback = () => clearTimeout(handle);
  }

  startInterval(callback: () => void, intervalMs: number): void {
    this.cancel();
    const handle = setInterval(callback, intervalMs);
    this.cancelCallback = () => clearInterval(handle);
  }

  cancel(): void {
    this.cancelCallback?.();
    this.cancelCallback = null;
  }
}
