import { useTranslation } from 'react-i18next';

import ErrorState from '../../../components/ErrorState';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { useAnnotations } from '../../../store/annotations';
import { joinLabel } from '../../../utils/format';
import { truncateText } from '../../../utils/truncateText';
import ExcerptRow from '../ExcerptRow';
import SheetList from '../SheetList';
import Quote from './Quote';

const MAX_EDIT_LABEL_LENGTH = 60;

function NoteRow({ annotation, onJump, onEdit }) {
  const { t } = useTranslation('reader');
  const { locatorRange, quote, note, colour, label, progress } = annotation;
  const summary = truncateText(note || quote || label, MAX_EDIT_LABEL_LENGTH);

  return (
    <ExcerptRow
      location={label}
      progress={progress}
      spokenText={joinLabel([quote, note && t('notes.spoken', { note })])}
      onPress={() => onJump({ locator: locatorRange, progress })}
      action={
        <IconButton
          icon="pencil-outline"
          color="onSurfaceVariant"
          label={t('notes.edit', { text: summary })}
          onPress={() => onEdit(annotation)}
        />
      }>
      <Quote text={quote} colour={colour} numberOfLines={4} />
      {Boolean(note) && <Text numberOfLines={6}>{note}</Text>}
    </ExcerptRow>
  );
}

function NoteList({ titleId, onJump, onEdit }) {
  const { t } = useTranslation('reader');
  const { items, error, refetch } = useAnnotations(titleId);

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <SheetList
      data={items}
      renderItem={({ item }) => (
        <NoteRow annotation={item} onJump={onJump} onEdit={onEdit} />
      )}
      empty={{
        icon: 'note-edit-outline',
        title: t('notes.emptyTitle'),
        message: t('notes.emptyMessage'),
      }}
    />
  );
}

export default NoteList;
