import { useState } from 'react';

import { CitySuggestions } from '../../../components/CitySuggestions';
import { Card, SearchField, Sheet } from '../../../components/ui';
import { useResolveCity } from '../../../hooks/useCitySearch';

function CitySearch({ fieldLabel, renderChoices, onSelectCity }) {
  const resolveCity = useResolveCity();
  const [text, setText] = useState('');

  async function submitText() {
    const city = await resolveCity(text);
    if (city) onSelectCity(city);
  }

  return (
    <>
      <SearchField
        label={fieldLabel}
        autoCapitalize="words"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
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
