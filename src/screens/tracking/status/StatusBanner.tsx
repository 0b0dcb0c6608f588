import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Lock from 'lucide-react-native/icons/lock';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import VideoOff from 'lucide-react-native/icons/video-off';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/announceMessage';
import { Button } from '@/components/Button';
import { CreateCameraButton } from '@/components/CreateCameraButton';
import { Glass } from '@/components/Glass';
import { Icon } from '@/components/Icon';
import { useStores } from '@/shell/appContext';
import type { ConnectionStore } from '@/stores/connectionStore';
import type { ControlBlocker } from '@/stores/controlStore';
import { spacing } from '@/theme';

import { Capsule } from '../Capsule';
import { useOverlays } from '../overlayState';
import { OverlayText } from '../OverlayText';
import { Countdown } from './Countdown';
import { PHONE_CAMERA_CAUSES } from './statusMessages';

interface Instruction {
  icon: LucideIcon;
  title: string;
  message: string;
}

const INSTRUCTIONS: Partial<Record<NonNullable<ConnectionStore['issue']> | ControlBlocker, Instruction>> = {
  approvalRequired: {
    icon: ShieldQuestionMark,
    title: 'Allow this phone in Blender',
    message: 'Press Allow in the add-on’s panel.',
  },
  approvalDenied: {
    icon: ShieldX,
    title: 'Blender denied this phone',
    message: 'You can still allow it in the add-on’s panel.',
  },
  busy: { icon: Users, title: 'Another phone has the camera', message: 'This one takes over when it leaves.' },
  paused: { icon: CirclePause, title: 'Paused in Blender', message: 'Press Resume in the add-on’s panel.' },
  noCamera: { icon: VideoOff, title: 'The scene has no camera', message: 'Add one to start framing.' },
  cameraNotEditable: { icon: Lock, title: 'This camera can’t move', message: 'It’s linked from another file.' },
};

function PhoneCameraLabel({ cause }: { cause: string | null }) {
  return (
    <Capsule accessible>
      <Icon icon={Smartphone} size={14} />
      <OverlayText>Phone camera</OverlayText>
      {cause && (
        <OverlayText color="textSecondaryOnGlass" numberOfLines={2} style={styles.cause}>
          {cause}
        </OverlayText>
      )}
    </Capsule>
  );
}

/** Under the timecode: the countdown, or what the operator must do next, and why the picture is not Blender's. */
export const StatusBanner = observer(function StatusBanner() {
  const { connection, control, preview, recording } = useStores();
  const { openCameraPicker } = useOverlays();
  const problem = connection.issue ?? control.blocker;
  const instruction = problem && INSTRUCTIONS[problem];
  const { phoneCameraReason } = preview;

  useEffect(() => {
    if (instruction) announceMessage(`${instruction.title}. ${instruction.message}`);
  }, [instruction]);

  if (recording.phase === 'countdown') return <Countdown />;
  return (
    <>
      {instruction && (
        <Glass style={styles.card}>
          <Icon icon={instruction.icon} size={24} color="warning" />
          <View accessible role="alert" style={styles.text}>
            <OverlayText variant="label" numberOfLines={2}>
              {instruction.title}
            </OverlayText>
            <OverlayText variant="footnote" color="textSecondaryOnGlass" numberOfLines={2}>
              {instruction.message}
            </OverlayText>
          </View>
          {problem === 'noCamera' && <CreateCameraButton label="Add" variant="primary" />}
          {problem === 'cameraNotEditable' && (
            <Button label="Switch" accessibilityLabel="Switch Camera" variant="primary" onPress={openCameraPicker} />
          )}
        </Glass>
      )}
      {phoneCameraReason && <PhoneCameraLabel cause={instruction ? null : PHONE_CAMERA_CAUSES[phoneCameraReason]} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
  cause: { flexShrink: 1, fontWeight: '400' },
});
