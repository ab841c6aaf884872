import './panel.css';

import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { DevControls } from '../controls';
import { AccountSection } from './AccountSection';
import { CheckInSection } from './CheckInSection';
import { DeviceSection } from './DeviceSection';
import { DutyLogSection } from './DutyLogSection';
import { InspectionSection } from './InspectionSection';
import { MapSection } from './MapSection';
import { RecorderSection } from './RecorderSection';
import { RoadsideSection } from './RoadsideSection';
import { RouteRiskSection } from './RouteRiskSection';
import { VehicleSection } from './VehicleSection';
import { VoiceSection } from './VoiceSection';

/** Returns the panel's element, outside the body that frames the app. `?panel=off` omits it. */
function createContainer(): HTMLElement | null {
  if (new URLSearchParams(location.search).get('panel') === 'off') return null;
  const element = document.createElement('div');
  element.id = 'control-panel';
  return document.documentElement.appendChild(element);
}

const container = createContainer();

export function PanelHost(controls: DevControls): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!container) return null;
  return createPortal(
    <>
      <button
        className="handle"
        aria-label="Control panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <aside className={isOpen ? 'open' : undefined}>
        <h1>Control panel</h1>
        <AccountSection {...controls} />
        <VehicleSection {...controls} />
        <VoiceSection {...controls} />
        <DeviceSection {...controls} />
        <RouteRiskSection {...controls} />
        <MapSection {...controls} />
        <RecorderSection {...controls} />
        <DutyLogSection {...controls} />
        <InspectionSection {...controls} />
        <RoadsideSection {...controls} />
        <CheckInSection {...controls} />
      </aside>
    </>,
    container,
  );
}
