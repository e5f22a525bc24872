import { Image } from 'expo-image';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { resolveApiUrl } from '@/lib/api/client';
import { useColors } from '@/lib/useColors';

import { Icon } from './Icon';

interface Props {
  url: string | null;
  size?: number;
}

/** An offering's cover. The icon behind it shows while there is no photo, or none in the cache. */
export function Thumbnail({ url, size = 56 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: colors.brandTint }]}>
      <Icon icon={Mountain} size={size * 0.4} color="brandText" />
      {url && (
        <Image source={resolveApiUrl(url)} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md, overflow: 'hidden' },
});
