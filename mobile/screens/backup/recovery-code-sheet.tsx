import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';
import { getCodeGroups } from '@/services/backup/recovery-code';

type Props = { code: string; subtitle?: string; footer?: ReactNode };

export function RecoveryCodeSheet({ code, subtitle, footer }: Props): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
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
            <Text key={index} variant="figure" color="accent" style={styles.group}>
              {group}
            </Text>
          ))}
        </View>
      </Panel>
      <Text color="textSecondary">
        Keep it away from this phone, on paper or in a password manager. It is the only way to open
        your backup: nobody can reset it, and anyone who has it can see your data.
      </Text>
      <Button label="Save a copy" variant="secondary" icon="share-outline" onPress={shareCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  // Four to a line, or fewer when the text is enlarged.
  group: { flexGrow: 1, minWidth: '25%', letterSpacing: 1, textAlign: 'center' },
});
