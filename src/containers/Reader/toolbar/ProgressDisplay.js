import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useLargeText } from '../../../components/useLargeText';
import { SPACING } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { describePosition, formatProgress } from '../positionLabels';
import { useReader } from '../ReaderContext';
import { usePosition } from '../viewer/viewerHooks';
import ProgressSlider from './ProgressSlider';
import { MAX_TOOLBAR_FONT_SCALE } from './ToolbarButton';

function getCaptions(t, position, { pageRange }) {
  const { minutesLeft, chapterLabel, pageLabel, progress } = position;
  const page =
    pageLabel &&
    pageRange &&
    t('pageOfTotal', { page: pageLabel, total: pageRange.lastLabel });
  return {
    chapter:
      minutesLeft === null
        ? chapterLabel
        : t('minutesLeft', { count: minutesLeft }),
    progress: joinDetails([page, formatProgress(t, progress)]),
  };
}

function getPreviewCaptions(t, progress, { contents }) {
  return {
    chapter: contents.findLast(entry => entry.progress <= progress)?.label,
    progress: formatProgress(t, progress),
  };
}

function ToolbarCaption(textProps) {
  return (
    <Text
      variant="caption"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      {...textProps}
    />
  );
}

/** The only component that renders on every page turn. */
function ProgressDisplay({ onTurnPage }) {
  const { t } = useTranslation('reader');
  const isLargeText = useLargeText();
  const { channel, publication } = useReader();
  const position = usePosition(channel);
  const [previewProgress, setPreviewProgress] = useState(null);
  const [leftDirection, rightDirection] = publication.isRightToLeft
    ? ['next', 'previous']
    : ['previous', 'next'];
  const captions =
    previewProgress === null
      ? getCaptions(t, position, publication)
      : getPreviewCaptions(t, previewProgress, publication);

  return (
    <View>
      <View style={styles.sliderRow}>
        <IconButton
          icon="chevron-left"
          label={t(`toolbar.${leftDirection}Page`)}
          onPress={() => onTurnPage(leftDirection)}
        />
        <ProgressSlider
          value={position.progress}
          label={t('toolbar.slider')}
          valueText={describePosition(t, position)}
          isRightToLeft={publication.isRightToLeft}
          onPreview={setPreviewProgress}
          onChange={progress =>
            channel.sendCommand('goTo', { target: { progress } })
          }
        />
        <IconButton
          icon="chevron-right"
          label={t(`toolbar.${rightDirection}Page`)}
          onPress={() => onTurnPage(rightDirection)}
        />
      </View>
      <View style={[styles.captions, !isLargeText && styles.captionRow]}>
        <ToolbarCaption style={!isLargeText && styles.fill}>
          {captions.chapter}
        </ToolbarCaption>
        <ToolbarCaption>{captions.progress}</ToolbarCaption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  captions: {
    alignItems: 'center',
    marginTop: -6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    pointerEvents: 'none',
  },
  captionRow: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});

export default ProgressDisplay;
