import type { ReactElement } from 'react';
import { useMaskedInputProps, type Mask } from 'react-native-mask-input';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney, getCurrencySymbol } from '@/lib/money';

type Props = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  isNegative?: boolean;
};

// The mask drops only the line breaks and tabs of a paste. Dropping more would turn text such as
// "2 for 5" into a wrong amount, where parseMoney refuses it with a reason.
const SINGLE_LINE_MASK: Mask = (text = '') =>
  Array.from({ length: text.length }, () => /[^\r\n\t]/);

export function MoneyField({
  value,
  onChangeText,
  isNegative = false,
  ...props
}: Props): ReactElement {
  const format = useMoneyFormat();
  const symbol = getCurrencySymbol(format);
  const isSymbolLast = formatMoney(0, format).endsWith(symbol);
  const sign = isNegative ? '−' : '';
  const maskedProps = useMaskedInputProps({
    value,
    mask: SINGLE_LINE_MASK,
    onChangeText: (maskedText) => onChangeText(maskedText),
  });
  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      prefix={isSymbolLast ? sign : sign + symbol}
      suffix={isSymbolLast ? symbol : undefined}
      value={maskedProps.value}
      onChangeText={maskedProps.onChangeText}
      {...props}
    />
  );
}
