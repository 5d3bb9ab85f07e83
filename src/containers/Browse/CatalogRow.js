import { useNavigation } from '@react-navigation/native';

import TitleRow from '../../components/TitleRow';
import { useIsOnLoan } from '../../store/loans';

/** A TitleRow that knows the user's loans and opens Book Detail. */
function CatalogRow({ title, status }) {
  const navigation = useNavigation();
  const isOnLoan = useIsOnLoan(title.id);

  return (
    <TitleRow
      title={title}
      status={status}
      isOnShelf={isOnLoan}
      onPress={() => navigation.navigate('Book', { titleId: title.id })}
    />
  );
}

export default CatalogRow;
