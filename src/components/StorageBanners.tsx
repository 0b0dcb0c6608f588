import HardDrive from 'lucide-react-native/icons/hard-drive';
import { observer } from 'mobx-react-lite';
import { entries, groupByProp, unique } from 'remeda';

import { useStores } from '@/shell/appContext';
import type { StorageIssue } from '@/storage/versionedFile';

import { Banner } from './Banner';
import { Button } from './Button';

const CONTENT_NAMES: Record<string, string> = {
  'profiles.json': 'computers',
  'settings.json': 'settings',
  'takes.json': 'take list',
};

function listContents(issues: StorageIssue[]): string {
  const names = unique(issues.map(({ fileName }) => CONTENT_NAMES[fileName] ?? 'thumbnails'));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function describeIssue(kind: StorageIssue['kind'], contents: string): { title: string; message: string } {
  switch (kind) {
    case 'unreadable':
      return {
        title: 'Couldn’t load saved data',
        message: `Your ${contents} couldn’t be read. Nothing was erased, and the app tries again at its next launch.`,
      };
    case 'newerVersion':
      return {
        title: 'Saved by a newer version',
        message: `Update the app to get your ${contents} back. Nothing was erased.`,
      };
    case 'invalidRecords':
      return {
        title: 'Some saved data is damaged',
        message: `Part of your ${contents} was skipped. Everything else was loaded.`,
      };
    case 'writeFailed':
      return {
        title: 'Couldn’t save on this phone',
        message: `Changes to your ${contents} will be lost when the app closes. Free up storage, then retry.`,
      };
  }
}

/** One banner for each kind of storage issue. */
export const StorageBanners = observer(function StorageBanners() {
  const { notices, flushStorage } = useStores();

  async function retryWrites(issues: StorageIssue[]): Promise<void> {
    if (await flushStorage()) issues.forEach(notices.dismissStorageIssue);
    else notices.showNotice({ kind: 'error', title: 'Still couldn’t save' });
  }

  return entries(groupByProp(notices.storageIssues, 'kind')).map(([kind, issues]) => (
    <Banner key={kind} icon={HardDrive} {...describeIssue(kind, listContents(issues))}>
      {kind === 'writeFailed' && (
        <Button label="Retry" accessibilityLabel="Retry saving" variant="primary" onPress={() => retryWrites(issues)} />
      )}
      <Button label="Dismiss" onPress={() => issues.forEach(notices.dismissStorageIssue)} />
    </Banner>
  ));
});
