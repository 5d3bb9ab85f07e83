import { createContext, useContext } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import { useDeviceValue } from '../../fakes/deviceState';

// Nested text inherits these values, as it does on the phone.
const InheritedTextContext = createContext({
  allowFontScaling: true,
  maxFontSizeMultiplier: 0,
  fontSize: 14,
});

function addFontScaling(component, state) {
  const renderUnscaled = component.render;

  component.render = function ScaledText(props, ref) {
    const fontScale = useDeviceValue(state, 'fontScale');
    const inherited = useContext(InheritedTextContext);
    const {
      allowFontScaling = inherited.allowFontScaling,
      maxFontSizeMultiplier = inherited.maxFontSizeMultiplier,
    } = props;
    const { fontSize = inherited.fontSize, lineHeight } = StyleSheet.flatten(
      props.style,
    );

    const scale = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
      : 1;
    const scaledStyle = scale !== 1 && {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };

    return (
      <InheritedTextContext
        value={{ allowFontScaling, maxFontSizeMultiplier, fontSize }}>
        {renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref)}
      </InheritedTextContext>
    );
  };
}

/** Applies the device's text scale, which react-native-web does not implement. */
export function installFontScaling(state) {
  addFontScaling(Text, state);
  addFontScaling(TextInput, state);
}
