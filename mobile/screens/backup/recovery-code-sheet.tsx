import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useShareText } from '@/hooks/use-share-text';
import { getCodeGroups } from '@/services/backup/recovery-code';

type Props = { code: string; subtitle?: string; footer?: ReactNode };

export function RecoveryCodeSheet({ code, subtitle, footer }: Props): ReactElement {
  const shareText = useShareText();
  const isLargeText = useIsLargeText();
  const groups = getCodeGroups(code);
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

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
      <Button
        label="Save a copy"
        variant="secondary"
        icon="share-outline"
        onPress={() => shareText(groups.join(' '))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  group: { flexGrow: 1, minWidth: '25%', letterSpacing: 1, textAlign: 'center' },
  wideGroup: { minWidth: '50%' },
});
