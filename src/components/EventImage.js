import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useServices } from '../ServicesContext';
import { getCoverColor, getStableIndex } from '../utils/coverColor';
import { getImageUrl } from '../utils/imageUrl';
import Icon from './Icon';
import { useShortWindow } from './useShortWindow';

const ARTWORK_ICONS = ['vote', 'school', 'scale-balance', 'bank', 'forum'];

/** The artwork lies under the image, so it shows until one has loaded. */
function EventImage({ event, style }) {
  const { colors } = useTheme();
  const { CachedImage, config } = useServices();
  const isShortWindow = useShortWindow();
  const circleStyle = [
    styles.circle,
    { backgroundColor: colors.onHeroContainer },
  ];

  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        { backgroundColor: getCoverColor(event.id) },
        style,
        isShortWindow && styles.short,
      ]}>
      <View style={[circleStyle, styles.largeCircle]} />
      <View style={[circleStyle, styles.smallCircle]} />
      <Icon
        name={ARTWORK_ICONS[getStableIndex(event.id, ARTWORK_ICONS.length)]}
        size={84}
        color="accent"
        style={styles.icon}
      />
      {event.imageKey && (
        <CachedImage
          source={{ uri: getImageUrl(config.apiUrl, event.imageKey) }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: '100%',
    aspectRatio: 8 / 3,
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  short: { aspectRatio: 5 },
  icon: { marginEnd: '12%' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: '50%',
    opacity: 0.08,
  },
  largeCircle: { top: '-55%', end: '-14%', width: '68%' },
  smallCircle: { top: '55%', start: '-8%', width: '34%' },
});

export default EventImage;
