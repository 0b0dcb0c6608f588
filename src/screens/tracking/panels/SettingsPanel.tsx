import { observer } from 'mobx-react-lite';

import { SegmentedControl } from '@/components/SegmentedControl';

import { useOverlays } from '../overlayState';
import { GuidesTab } from './GuidesTab';
import { LensTab } from './LensTab';
import { MotionTab } from './MotionTab';
import { Panel } from './Panel';
import { RecordingTab } from './RecordingTab';

const TABS = [
  { value: 'motion', label: 'Motion' },
  { value: 'lens', label: 'Lens' },
  { value: 'recording', label: 'Recording' },
  { value: 'guides', label: 'Guides' },
] as const;
const TAB_CONTENTS = { motion: MotionTab, lens: LensTab, recording: RecordingTab, guides: GuidesTab };

export const SettingsPanel = observer(function SettingsPanel() {
  const { settingsTab, openSettings } = useOverlays();
  const TabContent = TAB_CONTENTS[settingsTab];
  return (
    <Panel
      title="Settings"
      tabBar={
        <SegmentedControl accessibilityLabel="Section" options={TABS} value={settingsTab} onChange={openSettings} />
      }
    >
      <TabContent />
    </Panel>
  );
});
