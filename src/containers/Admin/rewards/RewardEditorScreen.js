import { useTranslation } from 'react-i18next';

import { useRewardEditor } from '../../../store/admin/rewards';
import EditorLoader from '../editor/EditorLoader';
import RewardForm from './RewardForm';

function RewardEditorScreen({ route }) {
  const { t } = useTranslation('admin');
  const rewardId = route.params?.rewardId;
  const editor = useRewardEditor(rewardId);
  const heading = rewardId ? t('reward.edit') : t('reward.new');

  if (rewardId && !editor.query.data) {
    return <EditorLoader title={heading} query={editor.query} />;
  }
  return <RewardForm heading={heading} editor={editor} />;
}

export default RewardEditorScreen;
