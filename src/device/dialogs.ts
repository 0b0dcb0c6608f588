import { Alert, type AlertButton } from 'react-native';

import type { DialogService } from '@/services/dialogs';

export const dialogs: DialogService = {
  showChoiceDialog({ title, message, options }) {
    return new Promise((resolve) => {
      const buttons = options.map(({ value, label, destructive }): AlertButton => ({
        text: label,
        style: destructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, [...buttons, { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) }]);
    });
  },
};
