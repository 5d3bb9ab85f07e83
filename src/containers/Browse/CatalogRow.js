import { useNavigation } from '@react-navigation/native';

import TitleRow from '../../components/TitleRow';
import { useLoan } from '../../store/loans';

/** A TitleRow that knows the user's loans and opens Book Detail. */
function CatalogRow({ title, status }) {
  const navigation = useNavigation();
  const loan = useLoan(title.id);

  return (
    <TitleRow
      title={title}
      status={status}
      isOnShelf={loan !== null}
      onPress={() => navigation.navigate('Book', { titleId: title.id })}
    />
  );
}

export default CatalogRow;
