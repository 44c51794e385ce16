import type { ForwardedRef, ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of a `forwardRef` component, which Text and TextInput are in react-native-web. */
interface TextComponent {
  render(props: TextProps, ref: ForwardedRef<unknown>): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function scaleTextComponents(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

function reportFontScale(fontScale: number): void {
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  // A resize resets fontScale to 1. This listener precedes those of the app.
  Dimensions.addEventListener('change', updateDimensions);
}

/** Applies the system text size, which react-native-web lacks. Call it before the first render. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale !== 1) {
    scaleTextComponents(fontScale);
    reportFontScale(fontScale);
  }
}
