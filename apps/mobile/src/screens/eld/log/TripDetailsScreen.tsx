import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { ListCard } from '../../../components/ListCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import type { TripDetails } from '../../../domain/eld/events';
import { getTripDetails } from '../../../domain/eld/log';
import { formatIsoDate, getDayBounds, type IsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenSubmission } from '../../../hooks/useSubmission';
import { tripDetailsSchema } from '../../../validation/tripDetails';
import { VehicleRow } from '../recorder/VehicleRow';
import { SubmitFooter } from './SubmitFooter';

const EMPTY_CO_DRIVER = { firstName: '', lastName: '', eldUsername: '' };
const CO_DRIVER_FIELDS = [
  { name: 'coDriver.firstName', label: 'Co-driver’s first name', autoCapitalize: 'words' },
  { name: 'coDriver.lastName', label: 'Co-driver’s last name', autoCapitalize: 'words' },
  { name: 'coDriver.eldUsername', label: 'Co-driver’s ELD username', autoCapitalize: 'none' },
] as const;

/** With `date`, the screen corrects that past log day. */
type Props = StaticScreenProps<{ date: IsoDate } | undefined>;

export function TripDetailsScreen({ route }: Props): ReactNode {
  const date = route.params?.date;
  const { dutyLog } = useRuntime();
  const { timezone } = useDriver();
  const { log } = useDutyLog();
  const isMoving = useIsMoving();
  const trip = getTripDetails(log, date ? getDayBounds(date, timezone).endMs - 1 : Infinity);
  const submission = useScreenSubmission((details: TripDetails) =>
    dutyLog.saveTripDetails(details, date),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(tripDetailsSchema),
    defaultValues: {
      trailerNumbers: trip.trailerNumbers.join(', '),
      shippingDocument: trip.shippingDocument,
      coDriver: { ...EMPTY_CO_DRIVER, ...trip.coDriver, isPresent: trip.coDriver !== null },
    },
  });
  const { field: hasCoDriver } = useController({ control, name: 'coDriver.isPresent' });

  return (
    <Screen
      header={<ScreenHeader title="Trip details" isModal />}
      footer={
        <SubmitFooter
          label="Save trip details"
          submission={submission}
          needsStop={isMoving}
          onSubmit={handleSubmit((details) => submission.mutate(details))}
        />
      }
    >
      {date ? <Banner title={`For ${formatIsoDate(date, 'EEEE, MMM d')} only`} /> : <VehicleLink />}
      <FormTextField
        control={control}
        name="trailerNumbers"
        label="Trailers"
        hint="Up to 3, with commas. Leave empty when bobtailing."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="shippingDocument"
        label="Shipping document"
        hint="BOL or manifest number, or shipper and commodity."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ListCard>
        <SwitchRow
          title="Co-driver"
          subtitle="Driving as a team"
          isOn={hasCoDriver.value}
          onChange={hasCoDriver.onChange}
        />
      </ListCard>
      {hasCoDriver.value &&
        CO_DRIVER_FIELDS.map((field) => (
          <FormTextField key={field.name} {...field} control={control} autoCorrect={false} />
        ))}
      <DiscardGuard hasUnsavedInput={formState.isDirty && !submission.isSuccess} />
    </Screen>
  );
}

function VehicleLink(): ReactNode {
  const navigation = useNavigation();
  const vehicle = useStore(useRuntime().recorder.store, (state) => state.vehicle);
  return (
    <ListCard>
      <VehicleRow vehicle={vehicle} onPress={() => navigation.navigate('SelectVehicle')} />
    </ListCard>
  );
}
