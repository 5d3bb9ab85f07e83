import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { SPACING } from '../../../theme';
import BarSurface from '../toolbar/BarSurface';
import ToolbarFrame from '../toolbar/ToolbarFrame';
import ColourSwatch, { COLOURS } from './ColourSwatch';

function SelectionBar({ canHighlight, onHighlight, onAddNote }) {
  const { t } = useTranslation('reader');

  return (
    <ToolbarFrame edge="bottom" isVisible>
      <BarSurface style={styles.bar}>
        {canHighlight &&
          COLOURS.map(colour => (
            <ColourSwatch
              key={colour}
              colour={colour}
              icon="marker"
              label={t(`notes.highlightIn.${colour}`)}
              onPress={() => onHighlight(colour)}
            />
          ))}
        <Button
          icon="note-edit-outline"
          label={t('notes.add')}
          isCompact
          onPress={onAddNote}
        />
      </BarSurface>
    </ToolbarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
  },
});

export default SelectionBar;
