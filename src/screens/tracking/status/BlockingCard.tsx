import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices, useStores } from '@/shell/appContext';
import type { Stores } from '@/stores/loadStores';
import { colors, spacing } from '@/theme';

import { CloseButton } from '../controls/NavigationButtons';

type BlockingReason = 'unsupported' | 'undetermined' | 'denied' | 'failed';

/** Returns why the phone cannot track. Playing a take needs no tracking. */
export function getBlockingReason({ connection, tracker }: Stores): BlockingReason | null {
  if (connection.playback) return null;
  if (!tracker.isSupported) return 'unsupported';
  if (tracker.cameraPermission !== 'granted') return tracker.cameraPermission;
  return tracker.failureMessage === null ? null : 'failed';
}

export const BlockingCard = observer(function BlockingCard({ reason }: { reason: BlockingReason }) {
  const { system } = useServices();
  const { tracker } = useStores();
  const insets = useSafeAreaInsets();
  const { icon, title, message, actionLabel, onAction } = {
    undetermined: {
      icon: Camera,
      title: 'Track with the camera',
      message: 'The phone finds its position by looking at the room. No picture is saved or sent.',
      actionLabel: 'Continue',
      onAction: () => void tracker.requestCameraPermission(),
    },
    denied: {
      icon: CameraOff,
      title: 'Camera access is off',
      message: 'The phone needs its camera to track your movement. Turn on Camera in Settings.',
      actionLabel: 'Open Settings',
      onAction: () => system.openAppSettings(),
    },
    unsupported: {
      icon: Smartphone,
      title: 'This device can’t track',
      message: 'Motion tracking needs an iPhone that supports ARKit world tracking.',
      actionLabel: 'See Requirements',
      onAction: () => router.navigate('/help'),
    },
    failed: {
      icon: TriangleAlert,
      title: 'Tracking stopped',
      message: `${tracker.failureMessage} If it happens again, restart the phone.`,
      actionLabel: 'Try Again',
      onAction: tracker.retrySession,
    },
  }[reason];

  const safeAreaStyle = { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg };
  return (
    <View style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, safeAreaStyle]}>
        <Card style={styles.card}>
          <View style={styles.explanation}>
            <Icon icon={icon} size={44} />
            <Text role="heading" variant="title" centered>
              {title}
            </Text>
            <Text variant="subheadline" color="textSecondary" centered>
              {message}
            </Text>
          </View>
          <Button large label={actionLabel} variant="primary" onPress={onAction} />
        </Card>
      </ScrollView>
      <View
        style={[styles.close, { top: Math.max(insets.top, spacing.md) + spacing.xs, left: insets.left + spacing.lg }]}
      >
        <CloseButton />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  card: { width: '100%', maxWidth: 400, gap: spacing.xl, paddingHorizontal: spacing.xl, paddingVertical: spacing.xl },
  explanation: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  close: { position: 'absolute' },
});
