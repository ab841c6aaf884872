import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { SharedCopy } from '../../../application/roadside/outputFiles';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useNativeComponents } from '../../../components/native/NativeComponents';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { getRetentionRange, getRoadsideRange } from '../../../domain/eld/report/dateRanges';
import { addDaysToIsoDate, getIsoDate } from '../../../domain/timeZone';
import { useDriver } from '../../../hooks/useDriver';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';

export function LogCopyScreen(): ReactNode {
  const { DatePicker } = useNativeComponents();
  const today = getIsoDate(useLogNowMs(60_000), useDriver().timezone);
  const [range, setRange] = useState(() => getRoadsideRange(today));
  const share = useMutation({ mutationFn: useRuntime().roadside.shareCopy });

  const earliestDate = getRetentionRange(today).from;
  const presets = [
    { label: '8 days', value: getRoadsideRange(today).from },
    { label: '30 days', value: addDaysToIsoDate(today, -29) },
    { label: '6 months', value: earliestDate },
  ];

  return (
    <Screen
      header={<ScreenHeader title="Copy of your logs" isModal />}
      footer={
        <Button
          label="Save or share"
          icon="export-variant"
          isBusy={share.isPending}
          onPress={() => share.mutate(range)}
        />
      }
    >
      <AppText color="textMuted">
        A file in the federal ELD format, for your own records. For an inspection, use Send to
        officer instead.
      </AppText>
      <SectionHeader title="Days to include" />
      <ChipGroup
        label="Most recent days"
        options={presets}
        value={range.to === today ? range.from : null}
        onChange={(from) => setRange({ from, to: today })}
      />
      <ListCard>
        <ListRow
          title="From"
          trailing={
            <DatePicker
              label="From"
              value={range.from}
              minDate={earliestDate}
              maxDate={range.to}
              onChange={(from) => setRange({ ...range, from })}
            />
          }
        />
        <ListRow
          title="To"
          trailing={
            <DatePicker
              label="To"
              value={range.to}
              minDate={range.from}
              maxDate={today}
              onChange={(to) => setRange({ ...range, to })}
            />
          }
        />
      </ListCard>
      {share.isSuccess && <CopyReceipt {...share.data} />}
      <ErrorBanner title="No copy was made" error={share.error} />
    </Screen>
  );
}

function CopyReceipt({ fileName, isSigned }: Readonly<SharedCopy>): ReactNode {
  if (isSigned) return <Banner tone="accent" title="Signed copy made" message={fileName} />;
  return (
    <Banner
      tone="warning"
      title="Unsigned copy made"
      message={`${fileName} has all your records. Mileward signs a copy only with signal, and once transfer is set up.`}
    />
  );
}
