import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import CoverFrame from '../../components/CoverFrame';
import TypesetCover from '../../components/TypesetCover';
import { COVER_COLORS } from '../../theme';

const [, PLUM, RUST, NAVY] = COVER_COLORS;
const MAX_COVER_WIDTH = 200;
const SIDE_COVER_RATIO = 0.8;

function WelcomeArtwork() {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const frontWidth = Math.min(width * 0.4, height * 0.19, MAX_COVER_WIDTH);
  const sideWidth = frontWidth * SIDE_COVER_RATIO;

  function getSideStyle(direction) {
    return [
      styles.side,
      {
        transform: [
          { translateX: direction * frontWidth * 0.68 },
          { rotate: `${direction * 10}deg` },
        ],
      },
    ];
  }

  return (
    <View style={styles.artwork}>
      <CoverFrame width={sideWidth} style={getSideStyle(-1)}>
        <TypesetCover
          text={t('welcome.covers.left')}
          color={RUST}
          width={sideWidth}
        />
      </CoverFrame>
      <CoverFrame width={sideWidth} style={getSideStyle(1)}>
        <TypesetCover
          text={t('welcome.covers.right')}
          color={NAVY}
          width={sideWidth}
          align="right"
        />
      </CoverFrame>
      <CoverFrame width={frontWidth}>
        <TypesetCover
          text={t('welcome.covers.front')}
          color={PLUM}
          width={frontWidth}
        />
      </CoverFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', marginBottom: 40 },
  side: { position: 'absolute', bottom: 2 },
});

export default WelcomeArtwork;
