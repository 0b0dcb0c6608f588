import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen() {
  return (
    <Screen footer={<Button label="Go to Connections" variant="primary" large onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        icon={Compass}
        title="There’s nothing here"
        message="This link leads to something that isn’t in the app, or was deleted."
      />
    </Screen>
  );
}
