import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { ItemInput } from '@/types/domain';

export function ConfirmationNotice({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="checkmark-circle" color="success" size={18} />
      <Text variant="captionStrong" color="success" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

type FailureProps = { entries: ItemInput[]; onRetry: () => void; onDismiss: () => void };

export function FailureNotice({ entries, onRetry, onDismiss }: FailureProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name="alert-circle" color="error" size={18} />
      <Text variant="captionStrong" color="error" style={styles.message}>
        {`Not added: ${entries.map((entry) => entry.name).join(', ')}`}
      </Text>
      <Chip label="Retry" onPress={onRetry} />
      <IconButton icon="close" variant="plain" label="Don't add" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
