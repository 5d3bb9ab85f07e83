import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useNotebook } from '../../store/annotations';
import { useLoan } from '../../store/loans';
import AnnotationCard from './AnnotationCard';
import EmptyNotebook from './EmptyNotebook';
import ExportButton from './ExportButton';
import NotebookBookRow from './NotebookBookRow';

function NotebookEntryScreen({ navigation, route }) {
  const { t } = useTranslation('profile');
  const { titleId } = route.params;
  const notebook = useNotebook();
  const loan = useLoan(titleId);
  const entry = notebook.items.find(item => item.titleId === titleId);

  function renderAnnotation(annotation) {
    const openInBook = () =>
      navigation.navigate('Reader', {
        titleId,
        passage: { locator: annotation.locatorRange },
      });
    return (
      <AnnotationCard
        annotation={annotation}
        onPress={loan ? openInBook : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('screens.Notebook')}
      footer={entry && <ExportButton entry={entry} />}>
      <QueryList
        query={{ ...notebook, items: entry?.annotations ?? [] }}
        header={
          entry && (
            <NotebookBookRow
              entry={entry}
              onPress={() => navigation.navigate('Book', { titleId })}
            />
          )
        }
        renderItem={renderAnnotation}
        empty={<EmptyNotebook />}
      />
    </Screen>
  );
}

export default NotebookEntryScreen;
