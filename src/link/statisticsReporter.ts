import type { LinkStatistics } from './addonLink';
import { STATISTICS_INTERVAL_MS } from './constants';
import { Timer } from './timer';

/** Reports latency and pose rate at the first pong, then once a second until `stop`. */
export class StatisticsReporter {
  private latencyMs: number | null = null;
  private poseCount = 0;
  private intervalStartedAtMs = 0;
  private readonly timer = new Timer();

  constructor(private readonly onStatistics: (statistics: LinkStatistics) => void) {}

  start(): void {
    this.latencyMs = null;
    this.resetPoseCount();
    this.timer.startInterval(() => this.reportInterval(), STATISTICS_INTERVAL_MS);
  }

  stop(): void {
    this.timer.cancel();
  }

  countPose(): void {
    this.poseCount += 1;
  }

  recordLatency(latencyMs: number): void {
    const isFirstPong = this.latencyMs === null;
    this.latencyMs = latencyMs;
    if (isFirstPong) this.onStatistics({ latencyMs, posesPerSecond: 0 });
  }

  private resetPoseCount(): void {
    this.poseCount = 0;
    this.intervalStartedAtMs = performance.now();
  }

  private reportInterval(): void {
    // A late timer must not inflate the rate.
    const elapsedMs = Math.max(performance.now() - this.intervalStartedAtMs, STATISTICS_INTERVAL_MS);
    const posesPerSecond = Math.round((1000 * this.poseCount) / elapsedMs);
    this.resetPoseCount();
    this.onStatistics({ latencyMs: this.latencyMs, posesPerSecond });
  }
}
