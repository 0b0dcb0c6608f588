import { router, useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useServices } from '@/shell/appContext';
import { spacing } from '@/theme';

import { HELP_TOPICS } from './helpTopics';

export function HelpScreen() {
  const { appVersion } = useServices().system;
  const { topic } = useLocalSearchParams();
  const selectedTopic = HELP_TOPICS.find(({ value }) => value === topic) ?? HELP_TOPICS[0];
  return (
    <Screen>
      <SegmentedControl
        accessibilityLabel="Topic"
        options={HELP_TOPICS}
        value={selectedTopic.value}
        onChange={(value) => router.setParams({ topic: value })}
      />
      {selectedTopic.sections.map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <Card style={styles.entries}>
            {entries.map((entry) => (
              <ListRow key={entry.title} {...entry} multiline />
            ))}
          </Card>
        </Fragment>
      ))}
      <Text variant="footnote" color="textSecondary" centered>
        Phone Motion Tracker {appVersion}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.xs },
});
