import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../controls';
import { Choice, Section } from './inputs';

export function RoadsideSection({ fakes }: DevControls): ReactNode {
  const file = useStore(fakes.fileSharing.store, ({ sharedFiles }) => sharedFiles.at(-1));
  return (
    <Section title="Roadside">
      <Choice
        label="Passcode"
        store={fakes.deviceAuthentication.store}
        field="passcode"
        options={{ Correct: 'correct', Wrong: 'wrong', 'Not set': 'none' }}
      />
      {file && (
        <div className="row">
          <span>Shared file</span>
          <a download={file.name} href={`data:text/csv,${encodeURIComponent(file.content)}`}>
            {file.name}
          </a>
        </div>
      )}
    </Section>
  );
}
