import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { ListCard } from '../../../components/ListCard';
import { SavedDataBanner } from '../../../components/SavedDataBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { TextField } from '../../../components/TextField';
import { searchVehicles, type Vehicle } from '../../../domain/recorder/vehicle';
import { formatCount } from '../../../domain/text';
import { useVehicles } from '../../../hooks/eld/useVehicles';
import { VehicleRow } from './VehicleRow';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const MAX_ROW_COUNT = 30;

type Props = Readonly<{ selectedVehicle: Vehicle | null; onSelect: (vehicle: Vehicle) => void }>;

/** The fleet's vehicles other than the selected one. */
export function VehicleList({ selectedVehicle, onSelect }: Props): ReactNode {
  const { data: vehicles, dataUpdatedAt, error, isFetching, refetch } = useVehicles();
  const [query, setQuery] = useState('');

  if (!vehicles) {
    if (!error) return <Skeleton heights={[68, 68, 68]} />;
    return (
      <ErrorState
        title="Can’t load your fleet’s trucks"
        error={error}
        onRetry={refetch}
        isRetrying={isFetching}
      />
    );
  }
  if (vehicles.length === 0) {
    return (
      <StateView icon="truck-outline" title="No trucks yet" message="Ask your fleet to add yours.">
        <Button label="Check again" icon="refresh" onPress={refetch} isBusy={isFetching} />
      </StateView>
    );
  }

  // The selected vehicle is listed again once the fleet has replaced its recorder.
  const otherVehicles = vehicles.filter(
    ({ id, recorderId }) => id !== selectedVehicle?.id || recorderId !== selectedVehicle.recorderId,
  );
  if (otherVehicles.length === 0) return null;
  const matches = searchVehicles(otherVehicles, query);
  return (
    <>
      {error && <SavedDataBanner error={error} updatedAtMs={dataUpdatedAt} onRetry={refetch} />}
      <SectionHeader title={selectedVehicle ? 'Switch to another truck' : 'Your fleet’s trucks'} />
      {otherVehicles.length > MAX_COUNT_WITHOUT_SEARCH && (
        <TextField
          label="Search by unit number or VIN"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {matches.length === 0 ? (
        <AppText color="textMuted" isCentered>
          No other truck matches “{query.trim()}”.
        </AppText>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((vehicle) => (
            <VehicleRow key={vehicle.id} vehicle={vehicle} onPress={() => onSelect(vehicle)} />
          ))}
        </ListCard>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="secondary" color="textMuted" isCentered>
          Search to find {formatCount(matches.length - MAX_ROW_COUNT, 'more truck')}.
        </AppText>
      )}
    </>
  );
}
