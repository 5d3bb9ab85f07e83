import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { SPACING } from '../../../theme';
import { formatPercent } from '../../../utils/format';
import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';

/** Undoes jumps one at a time, latest first. */
function JumpBackButton() {
  const { t } = useTranslation('reader');
  const { channel, positionBeforePassage } = useReader();
  const [history, setHistory] = useState(
    positionBeforePassage ? [positionBeforePassage] : [],
  );
  const lastPositionRef = useRef(channel.getPosition());
  const isGoingBackRef = useRef(false);

  useViewerEvent(channel, 'positionChanged', ({ reason, position }) => {
    const origin = lastPositionRef.current;
    lastPositionRef.current = position;
    if (reason !== 'jump') {
      return;
    }
    if (!isGoingBackRef.current && origin.locator !== position.locator) {
      setHistory(positions => [...positions, origin]);
    }
    isGoingBackRef.current = false;
  });

  if (history.length === 0) {
    return null;
  }
  const { locator, progress, pageLabel } = history.at(-1);

  function goBack() {
    isGoingBackRef.current = true;
    setHistory(history.slice(0, -1));
    channel.sendCommand('goTo', { target: { locator, progress } });
  }

  return (
    <Button
      icon="arrow-u-left-top"
      isCompact
      label={
        pageLabel
          ? t('jump.backToPage', { page: pageLabel })
          : t('jump.backToPercent', { percent: formatPercent(progress) })
      }
      onPress={goBack}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginVertical: SPACING.sm },
});

export default JumpBackButton;
