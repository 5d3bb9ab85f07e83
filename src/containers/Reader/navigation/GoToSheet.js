import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { useReader } from '../ReaderContext';

const PERCENT_RANGE = { firstLabel: '0', lastLabel: '100' };
const MAX_LABEL_LENGTH = 20;

const isNumeric = label => /^\d+$/.test(label);

/** Print pages can have labels such as "xii", which only the viewer can check. */
function isPossibleLabel(label, { firstLabel, lastLabel }) {
  if (!isNumeric(label)) {
    return label !== '' && !(isNumeric(firstLabel) && isNumeric(lastLabel));
  }
  const min = isNumeric(firstLabel) ? Number(firstLabel) : 0;
  const max = isNumeric(lastLabel) ? Number(lastLabel) : Infinity;
  return Number(label) >= min && Number(label) <= max;
}

/** Asks for a page, or for a percentage in a book without page numbers. */
function GoToSheet({ onJump, onClose }) {
  const { t } = useTranslation('reader');
  const { pageRange } = useReader().publication;
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { label: '' },
  });
  const range = pageRange ?? PERCENT_RANGE;
  const limits = { first: range.firstLabel, last: range.lastLabel };
  const hasOnlyNumbers = isNumeric(limits.first) && isNumeric(limits.last);

  const submitForm = handleSubmit(({ label }) =>
    onJump(
      pageRange
        ? { pageLabel: label.trim() }
        : { progress: Number(label) / 100 },
    ),
  );

  return (
    <Sheet
      title={t(pageRange ? 'menu.goToPage' : 'menu.goToPercent')}
      onOpen={() => setFocus('label')}
      onClose={onClose}>
      <TextField
        control={control}
        name="label"
        rules={{
          validate: label =>
            isPossibleLabel(label.trim(), range) || t('goTo.invalid', limits),
        }}
        label={t(pageRange ? 'goTo.page' : 'goTo.percent')}
        helperText={t('goTo.range', limits)}
        isInSheet
        autoCapitalize="none"
        autoCorrect={false}
        inputMode={hasOnlyNumbers ? 'numeric' : 'text'}
        enterKeyHint="go"
        maxLength={MAX_LABEL_LENGTH}
        onSubmitEditing={submitForm}
      />
      <Button label={t('goTo.submit')} onPress={submitForm} />
    </Sheet>
  );
}

export default GoToSheet;
