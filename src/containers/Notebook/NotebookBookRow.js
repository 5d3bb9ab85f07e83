import { useTranslation } from 'react-i18next';

import TitleRow from '../../components/TitleRow';

function NotebookBookRow({ entry, onPress }) {
  const { t } = useTranslation('profile');

  return (
    <TitleRow
      title={
        entry.title ?? { id: entry.titleId, title: t('notebook.unknownTitle') }
      }
      status={{
        tone: 'warning',
        icon: 'marker',
        label: t('notebook.count', { count: entry.annotations.length }),
      }}
      onPress={onPress}
    />
  );
}

export default NotebookBookRow;
