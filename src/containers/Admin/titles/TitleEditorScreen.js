import { useTranslation } from 'react-i18next';

import { useTitleEditor } from '../../../store/admin/titles';
import EditorLoader from '../editor/EditorLoader';
import TitleForm from './TitleForm';

function TitleEditorScreen({ route }) {
  const { t } = useTranslation('admin');
  const titleId = route.params?.titleId;
  const editor = useTitleEditor(titleId);
  const heading = titleId ? t('title.edit') : t('title.new');

  if (titleId && !editor.query.data) {
    return <EditorLoader title={heading} query={editor.query} />;
  }
  return <TitleForm heading={heading} editor={editor} />;
}

export default TitleEditorScreen;
