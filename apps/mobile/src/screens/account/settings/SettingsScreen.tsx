import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { AccountBanners } from '../AccountBanners';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { ProfileCard } from './ProfileCard';
import { UnsentRecordsSection } from './UnsentRecordsSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ProfileCard />
      <AccountBanners />
      <UnsentRecordsSection />
      <VoiceSection />
      <DisplaySection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
