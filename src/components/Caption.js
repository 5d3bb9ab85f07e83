import Text from './Text';

function Caption({ children }) {
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {children}
    </Text>
  );
}

export default Caption;
