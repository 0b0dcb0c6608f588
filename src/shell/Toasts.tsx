import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { announceMessage } from '@/components/announceMessage';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useHorizontalMargin } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsLandscape } from '@/components/useIsLandscape';
import type { Notice } from '@/stores/noticeStore';
import { colors, radii, sizes, spacing } from '@/theme';

import { useServices, useStores } from './appContext';

const APPEARANCES = {
  success: { icon: CircleCheck, color: 'success', durationMs: 3000 },
  info: { icon: Info, color: 'text', durationMs: 4000 },
  error: { icon: CircleAlert, color: 'dangerText', durationMs: 8000 },
} as const;
const WRITE_FAILURE_NOTICE: Notice = {
  kind: 'error',
  title: 'Couldn’t save on this phone',
  message: 'Takes still reach Blender. Free up storage, then retry from Takes.',
};
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const NAVIGATION_BAR_HEIGHT = 54;
/** In portrait, Tracking's status is under its timecode. */
const TRACKING_TOP_BAR_HEIGHTS = { portrait: 108, landscape: 64 };
/** Fits between Tracking's side controls on the smallest phone in landscape. */
const TRACKING_MAX_WIDTH = 351;

/** Returns a position that covers no control: small over Tracking's picture, and over the large title elsewhere. */
function useToastPosition(): ViewStyle {
  const { width } = useSafeAreaFrame();
  const isLandscape = useIsLandscape();
  const { top } = useSafeAreaInsets();
  const horizontalMargin = useHorizontalMargin();
  return usePathname() === '/tracking'
    ? {
        marginTop: top + TRACKING_TOP_BAR_HEIGHTS[isLandscape ? 'landscape' : 'portrait'],
        maxWidth: TRACKING_MAX_WIDTH,
      }
    : { marginTop: top + NAVIGATION_BAR_HEIGHT, width: width - 2 * (horizontalMargin - spacing.sm) };
}

function NoticeToast({ props: notice, isVisible, hide }: ToastConfigParams<Notice>) {
  const position = useToastPosition();
  const { icon, color } = APPEARANCES[notice.kind];

  function retryOperation(): void {
    hide();
    notice.onRetry?.();
  }

  return (
    <View aria-hidden={!isVisible} style={[styles.toast, position]}>
      <Icon icon={icon} color={color} />
      <View accessible role="alert" style={styles.text}>
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {notice.title}
        </Text>
        {notice.message !== undefined && (
          <Text variant="footnote" color="textSecondaryOnGlass" numberOfLines={4} maxFontSizeMultiplier={1.5}>
            {notice.message}
          </Text>
        )}
      </View>
      {notice.onRetry && <Button label="Retry" variant="primary" onPress={retryOperation} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: (parameters) => <NoticeToast {...parameters} />,
  // The library renders its default type until the first toast.
  success: () => null,
};

/** Shows each notice above every screen and sheet. */
export const Toasts = observer(function Toasts() {
  const { haptics } = useServices();
  const { notices, phone, tracker } = useStores();
  const notice = notices.latestNotice;
  // Tracking has no room for the banner that the other screens show.
  const hasHiddenWriteFailure =
    tracker.isScreenVisible && notices.storageIssues.some(({ kind }) => kind === 'writeFailed');

  useEffect(() => {
    if (hasHiddenWriteFailure) notices.showNotice(WRITE_FAILURE_NOTICE);
  }, [hasHiddenWriteFailure, notices]);

  useEffect(() => {
    if (!notice) return;
    Toast.show({ type: 'notice', props: notice, visibilityTime: APPEARANCES[notice.kind].durationMs });
    announceMessage([notice.title, notice.message].filter(Boolean).join('. '));
    if (notice.kind !== 'info') haptics.playFeedback(notice.kind);
  }, [haptics, notice]);

  return (
    <View style={styles.overlay}>
      {/* By default, the overlay hides everything under it from VoiceOver. */}
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <Toast config={TOAST_CONFIG} topOffset={0} animationConfig={phone.reduceMotion ? NO_ANIMATION : undefined} />
      </FullWindowOverlay>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.control,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
