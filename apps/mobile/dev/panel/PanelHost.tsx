import './panel.css';

import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { RuntimeContext } from '../../src/hooks/useRuntime';
import type { DevControls } from '../controls';
import { AccountSection } from './AccountSection';
import { CheckInSection } from './CheckInSection';
import { DeviceSection } from './DeviceSection';
import { EldSection } from './EldSection';
import { OutputSection } from './OutputSection';
import { RecorderSection } from './RecorderSection';
import { RouteRiskSection } from './RouteRiskSection';
import { VehicleSection } from './VehicleSection';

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
    <RuntimeContext value={controls.runtime}>
      <button
        className="handle"
        aria-label="Control panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <aside className={isOpen ? 'open' : undefined}>
        <header>
          <h1>Control panel</h1>Simulates the truck, the phone and the fleet. The app and the server
          are real.
        </header>
        <div>
          <AccountSection {...controls} />
          <VehicleSection {...controls} />
          <OutputSection {...controls} />
          <RecorderSection {...controls} />
        </div>
        <div>
          <DeviceSection {...controls} />
          <RouteRiskSection {...controls} />
          <EldSection {...controls} />
          <CheckInSection {...controls} />
        </div>
      </aside>
    </RuntimeContext>,
    container,
  );
}
