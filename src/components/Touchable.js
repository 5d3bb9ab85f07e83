import { useContext, useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { OverlayContext } from './OverlayContext';

function Touchable({
  label,
  role = 'button',
  isDisabled,
  onPress,
  children,
  ...pressableProps
}) {
  const controlRef = useRef(null);
  const { recordPress } = useContext(OverlayContext);

  function handlePress() {
    recordPress(controlRef);
    onPress();
  }

  return (
    <TouchableRipple
      ref={controlRef}
      borderless
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

export default Touchable;
