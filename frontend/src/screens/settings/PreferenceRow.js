import { useState } from 'react';

import { ListRow, OptionSheet } from '../../components/ui';

/** A row that shows the chosen option, and opens a sheet of the others. */
export function PreferenceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        trailing={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
