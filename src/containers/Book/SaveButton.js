import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useToast } from '../../components/useToast';
import { useSavedTitleActions } from '../../store/savedTitles';

function SaveButton({ title }) {
  const { t } = useTranslation('book');
  const { showMessage } = useToast();
  const { saveTitle, unsaveTitle } = useSavedTitleActions();

  async function addToSaved() {
    await saveTitle(title.id);
    showMessage(t('saved.added'));
  }

  return title.isSaved ? (
    <IconButton
      icon="heart"
      color="primary"
      label={t('saved.remove')}
      onPress={() => unsaveTitle(title.id)}
    />
  ) : (
    <IconButton
      icon="heart-outline"
      label={t('saved.add')}
      onPress={addToSaved}
    />
  );
}

export default SaveButton;
