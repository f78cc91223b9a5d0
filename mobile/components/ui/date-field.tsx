import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useServices } from '@/contexts/services-context';
import { useAppColorScheme, useColors } from '@/contexts/theme-context';
import { formatDay } from '@/lib/dates';
import { moveToDay } from '@/lib/trip-date';

type Props = { timestamp: number; hint?: string; onChange: (timestamp: number) => void };

/** Picks today or an earlier day. */
export function DateField({ timestamp, hint = 'Date', onChange }: Props): ReactElement {
  const { DatePicker, getTime } = useServices();
  const colorScheme = useAppColorScheme();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const [now] = useState(getTime);
  const day = formatDay(timestamp, now);

  return (
    <View>
      <RowGroup>
        <Row
          aria-label={`Date: ${day}`}
          title={day}
          subtitle={hint}
          leading={<Icon name="calendar-outline" size={22} />}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(!isOpen);
          }}
        />
      </RowGroup>
      {isOpen && (
        <DatePicker
          date={new Date(timestamp)}
          maximumDate={new Date(now)}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onSelect={(date) => {
            // The iOS calendar also reports a change of month, so only Android's dialog closes.
            if (Platform.OS === 'android') setIsOpen(false);
            onChange(moveToDay(timestamp, date, now));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
