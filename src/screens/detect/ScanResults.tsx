import Monitor from 'lucide-react-native/icons/monitor';
import { observer } from 'mobx-react-lite';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DiscoveredComputer } from '@/link/discovery';
import { useStores } from '@/shell/appContext';

export interface ScanResultsProps {
  onSelect: (computer: DiscoveredComputer) => void;
}

export const ScanResults = observer(function ScanResults({ onSelect }: ScanResultsProps) {
  return useStores().discovery.results.map(({ computer, savedProfile, hasMoved }) => {
    const name = savedProfile?.name ?? (computer.computerName || 'Blender');
    const address = `${computer.host}:${computer.port}`;
    const status =
      savedProfile && (hasMoved ? `Moved from ${savedProfile.host}.\nTap to use the new address.` : 'Already saved');
    return (
      <Touchable
        key={address}
        accessibilityLabel={[name, address, status].filter(Boolean).join(', ')}
        haptic="selection"
        onPress={() => onSelect(computer)}
      >
        <Card elevated>
          <ListRow icon={Monitor} title={name} detail={address} chevron>
            {status && (
              <Text variant="footnote" color={hasMoved ? 'accent' : 'textSecondary'}>
                {status}
              </Text>
            )}
          </ListRow>
        </Card>
      </Touchable>
    );
  });
});
