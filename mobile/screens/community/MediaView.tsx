import type { Media } from '@keenwell/domain/api/community';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { radii, tints } from '../../theme';

export function MediaView({ media, label }: { media: Media; label: string }) {
  // The server may be reachable under another address than its public URL, as on a local network. The first link is
  // kept, because a newly signed one would restart a playing video.
  const { apiUrl } = useServices();
  const [uri] = useState(() => apiUrl + media.url.slice(media.url.lastIndexOf('/media/')));
  if (media.kind === 'video') return <Video uri={uri} label={label} />;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      style={styles.media}
    />
  );
}

function Video({ uri, label }: { uri: string; label: string }) {
  return (
    <View role="group" aria-label={label} style={styles.media}>
      <VideoView
        player={useVideoPlayer(uri)}
        nativeControls
        playsInline
        contentFit="contain"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  media: {
    width: '100%',
    aspectRatio: 4 / 3,
    maxHeight: 480,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: tints.secondary,
  },
  video: { width: '100%', height: '100%' },
});
