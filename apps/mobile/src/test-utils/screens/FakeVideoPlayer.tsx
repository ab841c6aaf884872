import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { VideoPlayerProps } from '../../components/native/videoPlayer';

/** Shows its `url`. A test fails the playback with `fireEvent(player, 'error')`. */
export function FakeVideoPlayer({ url }: VideoPlayerProps): ReactNode {
  return <Text testID="video-player">{url}</Text>;
}
