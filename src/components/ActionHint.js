import Text from './Text';

/** A line above a footer's button. Its scale is capped because it never scrolls. */
function ActionHint({ children }) {
  return (
    <Text
      variant="caption"
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}

export default ActionHint;
