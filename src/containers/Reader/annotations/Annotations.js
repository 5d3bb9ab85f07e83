import { useEffect, useState } from 'react';

import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAnnotations } from '../../../store/annotations';
import { useReader } from '../ReaderContext';
import { useViewerEvent } from '../viewer/viewerHooks';
import SelectionBar from './SelectionBar';
import { useCreateAnnotation } from './useCreateAnnotation';

/** Draws the highlights and acts on selected text. It is mounted on iOS only. */
function Annotations({ onOpenSheet }) {
  const { title, channel, publication, isPdfPageView } = useReader();
  const { items: annotations } = useAnnotations(title.id);
  const createAnnotation = useCreateAnnotation();
  const [selection, setSelection] = useState(null);

  useEffect(() => {
    channel.sendCommand('setAnnotations', {
      annotations: annotations.map(
        ({ id, locatorRange, quote, colour, note }) => ({
          id,
          locatorRange,
          quote,
          colour,
          hasNote: Boolean(note),
        }),
      ),
    });
  }, [channel, publication, annotations]);

  const { run: annotateSelection } = useAsyncAction(
    async ({ colour, opensNote }) => {
      const annotation = await createAnnotation(selection, colour);
      setSelection(null);
      channel.sendCommand('clearSelection');
      if (opensNote) {
        onOpenSheet({ name: 'note', annotation, isNew: true });
      }
    },
  );

  useViewerEvent(channel, 'bookOpened', () => setSelection(null));
  useViewerEvent(channel, 'selectionChanged', event =>
    setSelection(event.selection),
  );
  useViewerEvent(channel, 'selectionMenuPressed', ({ key }) => {
    if (selection) {
      annotateSelection({ opensNote: key === 'note' });
    }
  });
  useViewerEvent(channel, 'annotationTapped', ({ id }) => {
    const annotation = annotations.find(candidate => candidate.id === id);
    if (annotation) {
      onOpenSheet({ name: 'note', annotation });
    }
  });

  return (
    selection && (
      <SelectionBar
        canHighlight={!isPdfPageView && !publication.isFixedLayout}
        onHighlight={colour => annotateSelection({ colour })}
        onAddNote={() => annotateSelection({ opensNote: true })}
      />
    )
  );
}

export default Annotations;
