import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useColors } from '@/contexts/theme-context';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  isWarning?: boolean;
  onPress: () => void;
};

/** A status above a screen's content, which links to the screen that it concerns. */
export function Banner({ icon, isWarning = false, ...rowProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <Card isHighlighted style={[styles.banner, isWarning && { borderColor: colors.warning }]}>
      <Row
        leading={<Icon name={icon} color={isWarning ? 'warning' : 'accent'} size={24} />}
        trailing={<Icon name="chevron-forward" color="textSecondary" />}
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: 2, marginBottom: 10 } });
