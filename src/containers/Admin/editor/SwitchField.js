import { useController } from 'react-hook-form';

import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';

function SwitchField({ control, name, rules, label, description }) {
  const { field } = useController({ control, name, rules });

  return (
    <RowGroup>
      <SwitchRow
        label={label}
        description={description}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

export default SwitchField;
