import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';

/** A list whose main action opens `editorRoute` for a new row. */
function ListScreen({ title, addLabel, editorRoute, toolbar, ...listProps }) {
  const navigation = useNavigation();

  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="plus"
          label={addLabel}
          onPress={() => navigation.navigate(editorRoute)}
        />
      }>
      {toolbar}
      <QueryList {...listProps} />
    </Screen>
  );
}

export default ListScreen;
