import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, type TextInputSubmitEditingEvent } from 'react-native';

type WebTextInput = {
  render: (props: TextInputProps & { rows?: number }, ref: unknown) => ReactElement;
};

const webTextInput = TextInput as unknown as WebTextInput;
const renderTextInput = webTextInput.render;

// react-native-web ignores `submitBehavior`. On the phone, `submit` makes Enter submit and keep the
// focus, also in a multiline field, which starts one line high.
webTextInput.render = (props, ref) => {
  if (props.submitBehavior !== 'submit') return renderTextInput(props, ref);
  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    props.onKeyPress?.(event);
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    props.onSubmitEditing?.(event as unknown as TextInputSubmitEditingEvent);
  };
  return renderTextInput({ ...props, rows: props.numberOfLines ?? 1, onKeyPress }, ref);
};
