import { router, Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { Button } from './Button';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  onSave?: () => void;
}

/** Configures the navigation bar of the sheet that renders it. */
export function SheetHeader({ title, onSave }: SheetHeaderProps) {
  return (
    <Stack.Screen
      options={{
        title,
        headerLeft: () => <IconButton icon={X} accessibilityLabel="Cancel" onPress={() => router.back()} />,
        headerRight: onSave && (() => <Button label="Save" variant="plainAccent" onPress={() => onSave()} />),
      }}
    />
  );
}
