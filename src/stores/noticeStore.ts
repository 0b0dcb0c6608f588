import { makeAutoObservable } from 'mobx';
import { isDeepEqual } from 'remeda';

import type { StorageIssue } from '@/storage/versionedFile';

import { STORE_OPTIONS } from './storeOptions';

export interface Notice {
  kind: 'success' | 'info' | 'error';
  title: string;
  message?: string;
  onRetry?: () => void;
}

/** What the operator is told outside a screen's own content. */
export class NoticeStore {
  /** Each new value is shown as a toast. */
  latestNotice: Notice | null = null;
  /** Shown until dismissed. */
  storageIssues: readonly StorageIssue[] = [];

  constructor() {
    makeAutoObservable(this, {}, STORE_OPTIONS);
  }

  showNotice(notice: Notice): void {
    this.latestNotice = { ...notice };
  }

  reportStorageIssue(issue: StorageIssue): void {
    if (!this.storageIssues.some((reportedIssue) => isDeepEqual(reportedIssue, issue))) {
      this.storageIssues = [...this.storageIssues, issue];
    }
  }

  dismissStorageIssue(issue: StorageIssue): void {
    this.storageIssues = this.storageIssues.filter((reportedIssue) => reportedIssue !== issue);
  }
}
