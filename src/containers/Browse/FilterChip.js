import { useState } from 'react';

import Chip from '../../components/Chip';
import OptionSheet from '../../components/OptionSheet';
import { joinLabel } from '../../utils/format';

/** A chip that opens a sheet of `options`, of which the first is the default. */
function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== options[0].value;
  const valueLabel = options.find(option => option.value === value)?.label;

  return (
    <>
      <Chip
        role="button"
        label={isActive ? valueLabel : label}
        aria-label={joinLabel([label, valueLabel])}
        isSelected={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default FilterChip;
