import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupBy } from 'remeda';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, useScreenScrollProps } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { StorageBanners } from '@/components/StorageBanners';
import { useStores } from '@/shell/appContext';
import type { Take } from '@/storage/take';
import { spacing } from '@/theme';

import { ConnectionBanner } from './ConnectionBanner';
import { TakeCard } from './TakeCard';
import { formatDay } from './takeText';

/** A section adds two cells to its takes, so this fills the screen also when each take has its own section. */
const INITIAL_CELL_COUNT = 15;

function groupByDayAndFile(takes: readonly Take[]) {
  const groups = groupBy(takes, ({ startedAt, fileName }) => `${new Date(startedAt).toDateString()}/${fileName}`);
  return Object.entries(groups).map(([key, data]) => {
    const [{ startedAt, fileName }] = data;
    return { key, data, title: [formatDay(startedAt), fileName].filter(Boolean).join(' · ') };
  });
}

function TakeList({ takes }: { takes: readonly Take[] }) {
  const scrollProps = useScreenScrollProps();
  const sections = useMemo(() => groupByDayAndFile(takes), [takes]);
  const [expandedTakeId, setExpandedTakeId] = useState(takes[0]?.id ?? null);
  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      extraData={expandedTakeId}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={7}
      ListHeaderComponent={
        <View style={styles.banners}>
          <StorageBanners />
          <ConnectionBanner />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item }) => (
        <TakeCard take={item} isExpanded={item.id === expandedTakeId} onExpand={setExpandedTakeId} />
      )}
    />
  );
}

export const TakesScreen = observer(function TakesScreen() {
  const { connection, takes, tracker } = useStores();
  if (takes.all.length > 0) return <TakeList takes={takes.all} />;

  const footer =
    connection.isLive || tracker.isScreenOpen ? (
      <Button label="Open Viewfinder" variant="primary" large onPress={() => router.dismissTo('/tracking')} />
    ) : (
      <Button label="Choose a Computer" variant="primary" large onPress={() => router.dismissTo('/')} />
    );
  return (
    <Screen footer={footer}>
      <StorageBanners />
      <EmptyState
        icon={Clapperboard}
        title="No takes yet"
        message="Record a camera move in the viewfinder. It appears here, ready to play, smooth and bake."
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  banners: { gap: spacing.md },
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
