import { Image } from 'expo-image';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { resolveApiUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useColors } from '@/lib/useColors';

interface Props {
  photo: Schemas['Photo'] | undefined;
  style: StyleProp<ViewStyle>;
}

/** A display-size photo, with its thumbnail while it loads and an icon where there is none. */
export function OfferingPhoto({ photo, style }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.brandTint }, style]}>
      <Icon icon={Mountain} size={40} color="brandMuted" />
      {photo && (
        <Image
          source={resolveApiUrl(photo.url)}
          placeholder={resolveApiUrl(photo.thumbnailUrl)}
          placeholderContentFit="cover"
          recyclingKey={photo.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
