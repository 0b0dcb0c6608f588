import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, spacing } from '@/theme';

import { useAppContext } from './appContext';

function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Screen footer={<Button label="Try Again" variant="primary" large onPress={retry} />}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your computers and takes are still saved."
        />
        <Card style={styles.details}>
          <Text variant="footnote" color="textSecondary" selectable>
            {error.message}
          </Text>
        </Card>
      </Screen>
    </View>
  );
}

/** Replaces the root layout after an error in rendering. */
export function ErrorBoundary(props: ErrorBoundaryProps) {
  const { Wrapper } = useAppContext();
  return (
    <Wrapper>
      <ErrorScreen {...props} />
    </Wrapper>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
