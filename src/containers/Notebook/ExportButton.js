import { useTranslation } from 'react-i18next';

import ActionHint from '../../components/ActionHint';
import Button from '../../components/Button';
import { useServices } from '../../ServicesContext';
import {
  formatNotebookMarkdown,
  MAX_EXPORTED_QUOTE_CHARACTERS,
} from '../../utils/notebookMarkdown';

function ExportButton({ entry }) {
  const { t } = useTranslation('profile');
  const { share } = useServices();

  function shareMarkdown() {
    return share.shareText({
      title: entry.title.title,
      message: formatNotebookMarkdown(entry, t),
    });
  }

  return (
    <>
      <ActionHint>
        {entry.title
          ? t('notebook.exportLimit', { limit: MAX_EXPORTED_QUOTE_CHARACTERS })
          : t('notebook.exportOffline')}
      </ActionHint>
      <Button
        icon="export-variant"
        label={t('notebook.export')}
        isDisabled={!entry.title}
        onPress={shareMarkdown}
      />
    </>
  );
}

export default ExportButton;
