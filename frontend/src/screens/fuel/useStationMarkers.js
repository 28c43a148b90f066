import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import { spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { arrangeMarkers } from '../../utils/fuelMarkers';
import { formatMills } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { ClusterCircle, PriceBubble, PriceDot } from './components/MapMarks';

const Z_INDEXES = { dot: 10, cluster: 11, price: 13, largePrice: 14 };
const NO_MARKERS = { labelled: [], dotted: [], clusters: [] };

/**
 * Returns `Marker` elements, none until there is a `viewport`. A marker is drawn once, so each `key` holds
 * everything that its appearance depends on.
 */
export function useStationMarkers({ stations, viewport, selectedId, nowMs, onSelectStation, onSelectCluster }) {
  const { t } = useTranslation();
  const { Marker } = getAdapters().map;
  const { labelled, dotted, clusters } = useMemo(
    () => (viewport ? arrangeMarkers(stations, viewport, selectedId) : NO_MARKERS),
    [stations, viewport, selectedId],
  );

  const formatPrice = (station) =>
    joinParts(formatMills(station.cardDieselMills), station.tier === 'stale' && formatAge(station.updatedAt, nowMs, t));
  const getStationProps = (station) => ({
    coordinate: station,
    label: t('fuel.map.station', { name: station.name, price: formatPrice(station) }),
    onPress: () => onSelectStation(station),
  });

  return [
    ...dotted.map((station) => (
      <Marker
        key={`dot ${station.id} ${station.tier}`}
        anchor="center"
        zIndex={Z_INDEXES.dot}
        {...getStationProps(station)}
      >
        <View style={styles.dotTarget}>
          <PriceDot tier={station.tier} size={14} />
        </View>
      </Marker>
    )),
    ...clusters.map((cluster) => (
      <Marker
        key={`cluster ${cluster.key}`}
        anchor="center"
        zIndex={Z_INDEXES.cluster}
        coordinate={cluster.coordinate}
        label={t('fuel.map.cluster', { count: cluster.stations.length })}
        onPress={() => onSelectCluster(cluster.stations)}
      >
        <ClusterCircle count={cluster.stations.length} />
      </Marker>
    )),
    ...labelled.map((station) => {
      const isLarge = station.isCheapest || station.id === selectedId;
      return (
        <Marker
          key={`price ${station.id} ${station.tier} ${isLarge} ${formatPrice(station)}`}
          anchor="bottom"
          zIndex={isLarge ? Z_INDEXES.largePrice : Z_INDEXES.price}
          {...getStationProps(station)}
        >
          <PriceBubble text={formatPrice(station)} tier={station.tier} isLarge={isLarge} />
        </Marker>
      );
    }),
  ];
}

const styles = StyleSheet.create({
  dotTarget: { padding: spacing.sm },
});
