import { useState } from 'react';

import { CityField } from '../../../components/CityField';
import { CitySuggestions } from '../../../components/CitySuggestions';
import { Card, Sheet } from '../../../components/ui';

function CitySearch({ fieldLabel, renderChoices, onSelectCity }) {
  const [text, setText] = useState('');

  return (
    <>
      <CityField
        aria-label={fieldLabel}
        placeholder={fieldLabel}
        value={text}
        onChangeText={setText}
        onSelect={onSelectCity}
      />
      {renderChoices(text.trim())}
      {text.trim() ? (
        <Card padded={false}>
          <CitySuggestions text={text} onSelect={onSelectCity} />
        </Card>
      ) : null}
    </>
  );
}

/** A city search in a sheet. `renderChoices(text)` adds other choices above the cities. */
export function CitySheet({ title, subtitle, visible, onClose, ...searchProps }) {
  return (
    <Sheet fullHeight title={title} subtitle={subtitle} visible={visible} onClose={onClose}>
      <CitySearch {...searchProps} />
    </Sheet>
  );
}
