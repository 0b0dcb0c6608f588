import { reaction } from 'mobx';
import { useLayoutEffect } from 'react';

import { announceMessage } from '@/components/announceMessage';
import { useStores } from '@/shell/appContext';
import type { DiscoveryStore } from '@/stores/discoveryStore';

function summarizeScan({ isScanning, results }: DiscoveryStore): string {
  if (results.length === 0) return isScanning ? 'Looking for Blender…' : 'No computers found';
  return results.length === 1 ? 'Found 1 computer' : `Found ${results.length} computers`;
}

/** Scans for computers while the calling component, which must be an observer, is mounted. */
export function useScan() {
  const { discovery } = useStores();

  // A passive effect would let the previous scan's results show for a frame.
  useLayoutEffect(() => {
    discovery.startScan();
    const stopAnnouncements = reaction(() => summarizeScan(discovery), announceMessage);
    return () => {
      stopAnnouncements();
      discovery.stopScan();
    };
  }, [discovery]);

  return {
    isScanning: discovery.isScanning,
    hasResults: discovery.results.length > 0,
    summary: summarizeScan(discovery),
    restartScan: discovery.startScan,
  };
}
