import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { capitalize } from 'remeda';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useStores } from '@/shell/appContext';
import { PREVIEW_QUALITIES } from '@/storage/settings';
import { PREVIEW_LONG_SIDE_PIXELS } from '@/stores/previewStore';
import { spacing } from '@/theme';

import { formatFocalLength } from '../formatters';
import { FocalLengthDial } from '../lens/LensDials';
import { Columns, Field } from './SettingFields';

const QUALITY_OPTIONS = PREVIEW_QUALITIES.map((value) => ({ value, label: capitalize(value) }));

export const LensTab = observer(function LensTab() {
  const { settings } = useStores();
  const { focalLengthMm, previewQuality } = settings.values;
  return (
    <Columns>
      <Field
        label="Focal Length"
        valueText={formatFocalLength(focalLengthMm)}
        note="You can also pinch the viewfinder."
      >
        <Card elevated style={styles.dial}>
          <FocalLengthDial />
        </Card>
      </Field>
      <Field
        label="Preview Quality"
        valueText={`${PREVIEW_LONG_SIDE_PIXELS[previewQuality]} px`}
        note="Lower it if the preview lags. Takes are the same at every quality."
      >
        <SegmentedControl
          accessibilityLabel="Preview Quality"
          options={QUALITY_OPTIONS}
          value={previewQuality}
          onChange={(value) => settings.setOptions({ previewQuality: value })}
        />
      </Field>
    </Columns>
  );
});

const styles = StyleSheet.create({
  dial: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: 0 },
});
