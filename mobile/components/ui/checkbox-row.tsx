import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { ROW_STYLE, RowText, useMinRowTextWidth } from '@/components/ui/row';
import { useColors } from '@/contexts/theme-context';

type Props = {
  title: string;
  subtitle?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  onLongPress?: () => void;
  accessibilityHint?: string;
  strikesWhenChecked?: boolean;
  /** Lies outside the checkbox's touch area, so it may be a control. */
  trailing?: ReactNode;
};

/** The ring, with the padding and gaps around it and the text. */
const FRAME_WIDTH = 62;

export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
  onLongPress,
  accessibilityHint,
  strikesWhenChecked = false,
  trailing,
}: Props): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const flexBasis = FRAME_WIDTH + useMinRowTextWidth(title);
  return (
    <View style={styles.container}>
      <BouncyCheckbox
        role="checkbox"
        aria-label={title}
        aria-checked={isChecked}
        useBuiltInState={false}
        isChecked={isChecked}
        onPress={() => onChange(!isChecked)}
        onLongPress={onLongPress}
        accessibilityHint={accessibilityHint}
        size={28}
        bounceEffectIn={isMotionReduced ? 1 : 0.85}
        iconStyle={{ backgroundColor: isChecked ? colors.accent : undefined }}
        innerIconStyle={[
          styles.ring,
          { borderColor: isChecked ? colors.accent : colors.textSecondary },
        ]}
        iconComponent={
          <View>{isChecked && <Icon name="checkmark" color="onAccent" size={18} />}</View>
        }
        textComponent={
          <RowText
            title={title}
            subtitle={subtitle}
            isStruckThrough={strikesWhenChecked && isChecked}
          />
        }
        style={[ROW_STYLE, styles.checkbox, { flexBasis }]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  checkbox: { flexGrow: 1, flexShrink: 1, paddingRight: 8 },
  ring: { borderWidth: 2 },
  trailing: { maxWidth: '100%', paddingRight: 14, paddingVertical: 8 },
});
