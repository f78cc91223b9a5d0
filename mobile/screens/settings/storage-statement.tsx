import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';

const STORAGE_LOCATIONS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone',
    description: 'Your lists, recipes, trips, prices and settings. No account, no tracking.',
  },
  {
    icon: 'copy-outline',
    title: "In your phone's own backup",
    description: 'If your phone backs up to iCloud or Google, that backup includes them.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'On the server, only if backup is on',
    description: "A copy that is encrypted on this phone first. The server can't read it.",
  },
];

export function StorageStatement(): ReactElement {
  return (
    <Card style={styles.card}>
      {STORAGE_LOCATIONS.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.location}>
          <Icon name={icon} color="textSecondary" size={22} />
          <RowText title={title} subtitle={description} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  location: { flexDirection: 'row', gap: SPACING.lg },
});
