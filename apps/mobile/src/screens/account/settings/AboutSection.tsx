import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { useRuntime } from '../../../hooks/useRuntime';

const DATA_CREDITS = [
  {
    subject: 'Crash history',
    credit:
      'Public crash records, such as NHTSA’s Fatality Analysis Reporting System and the California Highway Patrol’s Crash Reporting System.',
  },
  { subject: 'Maps', credit: '© Mapbox. © OpenStreetMap contributors.' },
  { subject: 'Place names', credit: 'Adapted from GeoNames (geonames.org), CC BY 4.0.' },
];

export function AboutSection(): ReactNode {
  const { appVersion } = useRuntime().services;
  const [areCreditsVisible, setAreCreditsVisible] = useState(false);
  const closeCredits = (): void => setAreCreditsVisible(false);
  return (
    <>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          title="Data credits"
          leading={<Icon name="database-outline" />}
          onPress={() => setAreCreditsVisible(true)}
        />
        <ListRow
          title="Version"
          leading={<Icon name="information-outline" />}
          trailing={<AppText color="textMuted">{appVersion}</AppText>}
        />
      </ListCard>
      <Sheet
        isVisible={areCreditsVisible}
        title="Data credits"
        onDismiss={closeCredits}
        footer={<Button label="Close" variant="outlined" onPress={closeCredits} />}
      >
        <ListCard>
          {DATA_CREDITS.map(({ subject, credit }) => (
            <ListRow key={subject} title={subject} subtitle={credit} />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
