import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { ListRow } from './ListRow';

interface BannerProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** A condition that needs attention, above a screen's content. `children` are its buttons. */
export function Banner({ icon, title, message, children }: BannerProps) {
  return (
    <Card>
      <ListRow icon={icon} iconColor="warning" title={title} detail={message} multiline>
        {children && <View style={styles.buttons}>{children}</View>}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
});
