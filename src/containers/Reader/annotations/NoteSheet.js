import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useConfirm } from '../../../components/useConfirm';
import { SPACING } from '../../../theme';
import ColourSwatch, { COLOURS } from './ColourSwatch';
import Quote from './Quote';
import { useNoteForm } from './useNoteForm';

// The server's limit.
const MAX_NOTE_LENGTH = 10000;

function NoteSheet({ annotation, isNew, onClose }) {
  const { t } = useTranslation('reader');
  const confirm = useConfirm();
  const {
    control,
    hasNote,
    focusNote,
    saveNote,
    saveColour,
    deleteAnnotation,
  } = useNoteForm(annotation);
  const [colour, setColour] = useState(annotation.colour);
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  const { run: changeColour } = useAsyncAction(async nextColour => {
    await saveColour(nextColour);
    setColour(nextColour);
  });

  async function saveAndClose() {
    const isEmpty = annotation.quote === '' && !hasNote();
    try {
      await (isEmpty ? deleteAnnotation() : saveNote());
      onClose();
    } catch {
      // The count is the Sheet's key, which reopens a sheet that was dragged shut.
      setFailedSaveCount(count => count + 1);
      confirm({
        title: t('notes.saveFailedTitle'),
        message: t('notes.saveFailedMessage'),
        confirmLabel: t('common:discard.confirm'),
        cancelLabel: t('common:discard.cancel'),
        isDestructive: true,
        onConfirm: onClose,
      });
    }
  }

  async function deleteAndClose() {
    await deleteAnnotation();
    onClose();
  }

  function confirmDeletion() {
    const titleKey = hasNote() ? 'notes.deleteNote' : 'notes.deleteHighlight';
    confirm({
      title: t(titleKey),
      message: t('notes.deleteMessage'),
      confirmLabel: t('notes.delete'),
      isDestructive: true,
      onConfirm: deleteAndClose,
    });
  }

  return (
    <Sheet
      key={failedSaveCount}
      title={t('notes.title')}
      isBackdropClear
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('notes.deleteLabel')}
          onPress={confirmDeletion}
        />
      }
      onOpen={isNew ? focusNote : undefined}
      onClose={saveAndClose}>
      <Quote text={annotation.quote} colour={colour} numberOfLines={2} />
      <TextField
        control={control}
        name="note"
        label={t('notes.field')}
        isInSheet
        multiline
        maxLength={MAX_NOTE_LENGTH}
        contentStyle={styles.input}
      />
      <View style={styles.footer}>
        <View
          role="radiogroup"
          aria-label={t('notes.colour')}
          style={styles.colours}>
          {COLOURS.map(option => (
            <ColourSwatch
              key={option}
              role="radio"
              colour={option}
              label={t(`notes.colours.${option}`)}
              aria-checked={option === colour}
              icon={option === colour && 'check'}
              hasBorder={option === colour}
              onPress={() => changeColour(option)}
            />
          ))}
        </View>
        <Button
          label={t('common:save')}
          onPress={saveAndClose}
          style={styles.saveButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A long note scrolls in its field, so that Save stays above the keyboard.
  input: { minHeight: 88, maxHeight: 160 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  colours: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { minWidth: 110 },
});

export default NoteSheet;
