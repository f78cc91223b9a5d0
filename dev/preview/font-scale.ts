import type { ReactElement } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { LAUNCH_OPTIONS } from './launch-options';

type ScalableProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;
type WebComponent = { render: (props: ScalableProps, ref: unknown) => ReactElement };

const { fontScale } = LAUNCH_OPTIONS;

function scaleProps(props: ScalableProps): ScalableProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || !fontSize) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

// react-native-web has no text size setting. `?fontScale=2` applies one as the phone does.
if (fontScale !== 1) {
  for (const component of [Text, TextInput] as unknown as WebComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props), ref);
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  // Mutated, so that the object's identity and the resize events stay as they are.
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  window.visualViewport?.addEventListener('resize', () => Dimensions.get('window'));
}
