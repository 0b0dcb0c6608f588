import type { HapticFeedback, HapticsService } from '@/services/haptics';

export class FakeHaptics implements HapticsService {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}
