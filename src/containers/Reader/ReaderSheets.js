import CitationSheet from '../../components/CitationSheet';
import NoteSheet from './annotations/NoteSheet';
import ContentsSheet from './navigation/ContentsSheet';
import FootnoteSheet from './navigation/FootnoteSheet';
import GoToSheet from './navigation/GoToSheet';
import { useReader } from './ReaderContext';
import SearchSheet from './search/SearchSheet';
import { useBookSearch } from './search/useBookSearch';
import SettingsSheet from './settings/SettingsSheet';
import MenuSheet from './toolbar/MenuSheet';

// A closing sheet returns screen-reader focus to the button that opened it.
// The jump comes after that, so that focus ends on the destination's heading.
const FOCUS_RETURN_DELAY_MS = 400;

/** Shows the open sheet. `sheet` is null, or its `name` and parameters. */
function ReaderSheets({ sheet, onChange }) {
  const { title, channel, isScreenReaderEnabled } = useReader();
  // Held here, so that the results are still listed when the sheet reopens.
  const search = useBookSearch();

  const closeSheet = () => onChange(null);

  function jumpTo(target) {
    const sendJump = () => channel.sendCommand('goTo', { target });
    closeSheet();
    if (isScreenReaderEnabled) {
      setTimeout(sendJump, FOCUS_RETURN_DELAY_MS);
    } else {
      sendJump();
    }
  }

  const handlers = { onJump: jumpTo, onClose: closeSheet };
  switch (sheet?.name) {
    case 'contents':
      return (
        <ContentsSheet
          initialSegment={sheet.segment}
          onOpenSheet={onChange}
          {...handlers}
        />
      );
    case 'search':
      return <SearchSheet search={search} {...handlers} />;
    case 'goTo':
      return <GoToSheet {...handlers} />;
    case 'footnote':
      return <FootnoteSheet footnote={sheet.footnote} {...handlers} />;
    case 'settings':
      return <SettingsSheet onClose={closeSheet} />;
    case 'menu':
      return <MenuSheet onOpenSheet={onChange} onClose={closeSheet} />;
    case 'note':
      return (
        <NoteSheet
          annotation={sheet.annotation}
          isNew={sheet.isNew}
          onClose={closeSheet}
        />
      );
    case 'citation':
      return (
        <CitationSheet
          title={title}
          pageLabel={sheet.position.pageLabel}
          sectionLabel={sheet.position.chapterLabel}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}

export default ReaderSheets;
