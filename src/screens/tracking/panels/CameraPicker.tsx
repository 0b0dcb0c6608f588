import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useIsLandscape } from '@/components/useIsLandscape';
import { useStores } from '@/shell/appContext';
import { spacing } from '@/theme';

import { getCameraPickerDisabledReason } from '../disabledReasons';
import { Panel } from './Panel';
import { Note } from './SettingFields';

/** It stays open after a choice, so that the operator can compare the cameras' views. */
export const CameraPicker = observer(function CameraPicker() {
  const stores = useStores();
  const { cameras, connection } = stores;
  const isLandscape = useIsLandscape();
  const disabledReason = getCameraPickerDisabledReason(stores);

  function selectCamera(cameraName: string): void {
    if (cameraName !== connection.cameraName) void cameras.selectCamera(cameraName);
  }

  return (
    <Panel title="Cameras">
      <Note>{disabledReason ?? 'Choose the camera that the phone moves.'}</Note>
      <View style={[styles.list, isLandscape && styles.landscapeList]}>
        {cameras.cameraNames.map((cameraName) => (
          <Chip
            key={cameraName}
            icon={Video}
            label={cameraName}
            selected={cameraName === connection.cameraName}
            disabledReason={disabledReason}
            onPress={() => selectCamera(cameraName)}
            style={styles.item}
          />
        ))}
        <Button
          icon={Plus}
          label="Add Camera"
          variant="plain"
          disabledReason={disabledReason}
          onPress={() => void cameras.createCamera()}
          style={styles.item}
        />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingVertical: spacing.md },
  landscapeList: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { maxWidth: '100%', justifyContent: 'flex-start' },
});
