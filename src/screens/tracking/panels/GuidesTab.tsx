import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useStores } from '@/shell/appContext';
import { ASPECT_MASKS } from '@/storage/settings';
import { spacing } from '@/theme';

import { Columns, Field } from './SettingFields';

const GUIDES = [
  { name: 'showHorizon', label: 'Horizon' },
  { name: 'showThirds', label: 'Thirds' },
  { name: 'showCenterMark', label: 'Center Mark' },
  { name: 'showSafeAreas', label: 'Safe Areas' },
] as const;

export const GuidesTab = observer(function GuidesTab() {
  const { settings } = useStores();
  return (
    <Columns>
      <Field label="Overlays">
        <View style={styles.grid}>
          {GUIDES.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              selected={settings.values[name]}
              onPress={() => settings.setOptions({ [name]: !settings.values[name] })}
              style={styles.halfWidth}
            />
          ))}
        </View>
      </Field>
      <Field label="Aspect Mask">
        <View style={styles.grid}>
          {ASPECT_MASKS.map((aspectMask) => (
            <Chip
              key={aspectMask}
              label={aspectMask === 'none' ? 'None' : aspectMask}
              accessibilityHint="Aspect mask"
              selected={settings.values.aspectMask === aspectMask}
              onPress={() => settings.setOptions({ aspectMask })}
              style={styles.thirdWidth}
            />
          ))}
        </View>
      </Field>
    </Columns>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  thirdWidth: { flexGrow: 1, flexBasis: '28%' },
});
