// A phone's text size setting, which react-native-web lacks. The scale is linear, whereas iOS
// and Android 14 enlarge large text less. Native headers, switches and pickers scale by the
// system's own rules, which their web counterparts do not imitate.
import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import type { TextProps } from 'react-native';

/** What `React.forwardRef` returns. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function assertTextComponent(value: object): asserts value is TextComponent {
  if (!('render' in value)) {
    throw new Error('Text and TextInput must be forwardRef components');
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales all text, and reports `fontScale` to `useWindowDimensions`. Call it before rendering. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  const components: object[] = [Text, TextInput];
  for (const component of components) {
    assertTextComponent(component);
    const renderText = component.render.bind(component);
    component.render = (props, ref) =>
      renderText(scaleTextProps(props, fontScale), ref);
  }
}
