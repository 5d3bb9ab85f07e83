import { Fragment } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES } from '../theme';
import Text from './Text';

/** `matches` are ordered, disjoint `{ start, end }` offsets into `text`. */
function MarkedText({ text, matches, ...textProps }) {
  const { colors } = useTheme();
  const markStyle = [
    styles.mark,
    {
      color: colors.onTertiaryContainer,
      backgroundColor: colors.tertiaryContainer,
    },
  ];

  return (
    <Text variant="quote" {...textProps}>
      {matches.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(matches[index - 1]?.end ?? 0, start)}
          <NativeText style={markStyle}>{text.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.end ?? 0)}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: { fontFamily: FONT_FAMILIES.heading },
});

export default MarkedText;
