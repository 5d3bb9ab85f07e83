import { useTranslation } from 'react-i18next';

import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { buildPageSelection } from '../annotations/buildPageSelection';
import { useCreateAnnotation } from '../annotations/useCreateAnnotation';
import { useReader } from '../ReaderContext';

function MenuSheet({ onOpenSheet, onClose }) {
  const { t } = useTranslation('reader');
  const reader = useReader();
  const createAnnotation = useCreateAnnotation();
  const { channel, publication, isTextView, setIsTextView } = reader;

  function toggleTextView() {
    setIsTextView(!isTextView);
    onClose();
  }

  // Selecting text is hard with a screen reader and impossible in a scan.
  async function addPageNote() {
    const position = channel.getPosition();
    const selection = buildPageSelection(position, position.excerpt);
    const annotation = await createAnnotation(selection);
    onOpenSheet({ name: 'note', annotation, isNew: true });
  }

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <RowGroup>
        {reader.isPdf && !reader.isScan && (
          <MenuRow
            icon={isTextView ? 'file-document-outline' : 'text'}
            label={t(isTextView ? 'menu.showPages' : 'menu.showText')}
            onPress={toggleTextView}
          />
        )}
        <MenuRow
          icon="book-open-page-variant-outline"
          label={t(
            publication.pageRange ? 'menu.goToPage' : 'menu.goToPercent',
          )}
          onPress={() => onOpenSheet({ name: 'goTo' })}
        />
        <MenuRow
          icon="format-quote-close"
          label={t('common:citation.pageTitle')}
          onPress={() =>
            onOpenSheet({ name: 'citation', position: channel.getPosition() })
          }
        />
        {reader.isAnnotationEnabled && (
          <MenuRow
            icon="note-edit-outline"
            label={t('menu.addNote')}
            onPress={addPageNote}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

export default MenuSheet;
