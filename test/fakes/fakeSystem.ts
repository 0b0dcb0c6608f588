import type { SystemService } from '@/services/system';

export class FakeSystem implements SystemService {
  appVersion = '1.0.0';
  deviceName = 'iPhone 16 Pro';
  openAppSettingsCount = 0;

  createUuid(): string {
    return crypto.randomUUID();
  }

  openAppSettings(): void {
    this.openAppSettingsCount += 1;
  }
}
