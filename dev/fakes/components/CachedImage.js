import { useEffect, useEffectEvent } from 'react';
import { Image, View } from 'react-native';

import { useDeviceValue } from '../deviceState';
import { useDevice } from './DeviceContext';

/** react-native-fast-image: an offline device shows only the images that it has loaded before. */
export default function CachedImage(props) {
  const { uri } = props.source;
  const { state } = useDevice();
  const isConnected = useDeviceValue(state, 'isConnected');
  const isAvailable = isConnected || state.get().cachedImageUris.includes(uri);
  const reportFailure = useEffectEvent(() => props.onError?.());

  useEffect(() => {
    if (!isAvailable) {
      reportFailure();
    } else if (!state.get().cachedImageUris.includes(uri)) {
      state.append('cachedImageUris', uri);
    }
  }, [isAvailable, state, uri]);

  return isAvailable ? <Image {...props} /> : <View style={props.style} />;
}
