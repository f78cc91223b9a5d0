import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { getCodeGroups } from '@/services/backup/recovery-code';

type Props = { code: string; subtitle?: string; footer?: ReactNode };

export function RecoveryCodeSheet({ code, subtitle, footer }: Props): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
  const isLargeText = useIsLargeText();
  const groups = getCodeGroups(code);
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

  function shareCode(): void {
    services
      .shareText(groups.join(' '))
      .catch(() => showToast({ message: "Couldn't share, try again", isError: true }));
  }

  return (
    <Sheet title="Your recovery code" subtitle={subtitle} footer={footer}>
      <Panel>
        <View
          accessible
          role="img"
          aria-label={`Recovery code ${spokenCode}`}
          style={styles.groups}
        >
          {groups.map((group, index) => (
            <Text
              key={index}
              variant="figure"
              color="accent"
              style={[styles.group, isLargeText && styles.wideGroup]}
            >
              {group}
            </Text>
          ))}
        </View>
      </Panel>
      <Text color="textSecondary">
        Keep it on paper or in a password manager, away from this phone. Nobody can reset it, and
        anyone who has it can open your backup.
      </Text>
      <Button label="Save a copy" variant="secondary" icon="share-outline" onPress={shareCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  group: { flexGrow: 1, minWidth: '25%', letterSpacing: 1, textAlign: 'center' },
  wideGroup: { minWidth: '50%' },
});
