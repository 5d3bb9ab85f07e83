import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useNotebook } from '../../store/annotations';
import EmptyNotebook from './EmptyNotebook';
import NotebookBookRow from './NotebookBookRow';

function NotebookScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const notebook = useNotebook();

  return (
    <Screen title={t('screens.Notebook')}>
      <QueryList
        query={notebook}
        hasDividers
        getKey={entry => entry.titleId}
        renderItem={entry => (
          <NotebookBookRow
            entry={entry}
            onPress={() =>
              navigation.navigate('NotebookEntry', { titleId: entry.titleId })
            }
          />
        )}
        empty={<EmptyNotebook />}
      />
    </Screen>
  );
}

export default NotebookScreen;
