import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../Banner';
import { TextField } from '../TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

it('announces a field error to VoiceOver', async () => {
  await render(<TextField label="Email" />);

  await screen.rerender(<TextField label="Email" error="Enter your email" />);

  expect(announce.mock.calls).toEqual([['Enter your email', { queue: true }]]);
});

it('announces the title of a banner to VoiceOver', async () => {
  await render(<Banner tone="danger" title="Not saved" />);

  expect(announce.mock.calls).toEqual([['Not saved', { queue: true }]]);
});
