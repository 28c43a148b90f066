import { useResolveCity } from '../hooks/useCitySearch';
import { SearchField } from './ui';

/** A field for a city, above its `CitySuggestions`. The return key calls `onSelect` if the text means one city. */
export function CityField({ value, onSelect, ...props }) {
  const resolveCity = useResolveCity();

  async function submitText() {
    const city = await resolveCity(value);
    if (city) onSelect(city);
  }

  return (
    <SearchField autoCapitalize="words" submitBehavior="submit" value={value} onSubmitEditing={submitText} {...props} />
  );
}
