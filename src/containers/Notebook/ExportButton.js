import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Text from '../../components/Text';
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
      <Text
        variant="caption"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={1.3}>
        {entry.title
          ? t('notebook.exportLimit', { limit: MAX_EXPORTED_QUOTE_CHARACTERS })
          : t('notebook.exportOffline')}
      </Text>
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
