import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CityField } from '../../components/CityField';
import { CitySuggestions } from '../../components/CitySuggestions';
import { Banner, Button, Card, Column, LinkButton, Row, Screen, ScreenHeader } from '../../components/ui';
import { clearRoute, setTripCity, useFuelTripStore } from '../../stores/fuelTripStore';
import { spacing } from '../../theme';
import { formatCity } from '../../utils/fuelRoutes';

const WAYPOINT_ICONS = { originCity: 'locate-outline', viaCity: 'git-commit-outline', destination: 'flag-outline' };
/** The field with focus, and its text, which is null until the driver types. */
const DESTINATION_EDIT = { waypoint: 'destination', text: null };

/** Edits the stored trip. Choosing a city applies it at once, and closes the screen when the trip is complete. */
export function FuelRouteScreen({ navigation }) {
  const { t } = useTranslation();
  const trip = useFuelTripStore();
  const destinationRef = useRef(null);
  const [hasViaField, setHasViaField] = useState(Boolean(trip.viaCity));
  const [edit, setEdit] = useState(DESTINATION_EDIT);
  const searchText = edit.text ?? '';

  useEffect(() => {
    if (edit.waypoint === 'destination') destinationRef.current.focus();
  }, [edit.waypoint]);

  function selectCity(city) {
    setTripCity(edit.waypoint, city);
    if (edit.waypoint === 'destination' || trip.destination) navigation.goBack();
    else setEdit(DESTINATION_EDIT);
  }

  function changeText(waypoint, text) {
    setEdit({ waypoint, text });
    if (text === '' && trip[waypoint]) setTripCity(waypoint, null);
  }

  function removeRoute() {
    clearRoute();
    navigation.goBack();
  }

  function getFieldProps(waypoint) {
    const typedText = edit.waypoint === waypoint ? edit.text : null;
    return {
      icon: WAYPOINT_ICONS[waypoint],
      label: t(`fuel.route.${waypoint}`),
      placeholder: t(waypoint === 'originCity' ? 'fuel.myLocation' : 'fuel.city.placeholder'),
      value: typedText ?? (trip[waypoint] ? formatCity(trip[waypoint]) : ''),
      selectTextOnFocus: true,
      onFocus: () => setEdit({ waypoint, text: typedText }),
      onChangeText: (text) => changeText(waypoint, text),
      onSelect: selectCity,
    };
  }

  const hasSuggestions = searchText.trim() !== '' || trip.recentCities.length > 0;

  return (
    <Screen header={<ScreenHeader title={t('fuel.route.title')} backButton="close" />}>
      <Column gap="sm">
        <CityField {...getFieldProps('originCity')} />
        {hasViaField ? <CityField {...getFieldProps('viaCity')} autoFocus={!trip.viaCity} /> : null}
        <CityField {...getFieldProps('destination')} ref={destinationRef} autoFocus />
      </Column>
      {hasViaField ? null : (
        <Row style={{ paddingVertical: spacing.sm }}>
          <LinkButton icon="add" label={t('fuel.route.addVia')} onPress={() => setHasViaField(true)} />
        </Row>
      )}
      {hasSuggestions ? (
        <Card padded={false}>
          <CitySuggestions text={searchText} recentCities={trip.recentCities} onSelect={selectCity} />
        </Card>
      ) : (
        <Banner icon="trail-sign-outline">{t('fuel.route.hint')}</Banner>
      )}
      {trip.destination ? <Button variant="text" label={t('fuel.route.clear')} onPress={removeRoute} /> : null}
    </Screen>
  );
}
