import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOnline } from '../../../api';
import {
  Icon,
  Link,
  radius,
  spacing,
  Stack,
  Text,
  Touchable,
  useColors,
} from '../../../design-system';
import { usePhotoQuery } from '../hooks';
import { PhotoViewer } from './PhotoViewer';

function PhotoPlaceholder({ children }) {
  const colors = useColors();
  return (
    <Stack
      gap="sm"
      align="center"
      justify="center"
      padding="lg"
      style={[styles.frame, { backgroundColor: colors.neutralContainer }]}
    >
      {children}
    </Stack>
  );
}

export function PhotoProgress({ label }) {
  return (
    <PhotoPlaceholder>
      <ActivityIndicator aria-hidden />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </PhotoPlaceholder>
  );
}

function MissingPhoto({ query }) {
  const { t } = useTranslation('returns');
  const isOnline = useIsOnline();
  if (isOnline && (query.isFetching || !query.isError)) {
    return <PhotoProgress label={t('loadingPhoto')} />;
  }
  return (
    <PhotoPlaceholder>
      <Icon name={isOnline ? 'image-broken-variant' : 'wifi-off'} size={28} />
      <Text variant="bodySmall" tone="secondary" align="center">
        {t(isOnline ? 'photoFailed' : 'photoOffline')}
      </Text>
      {isOnline && <Link label={t('actions.retry')} onPress={query.refetch} hasChevron={false} />}
    </PhotoPlaceholder>
  );
}

/** The photo at `photoPath`. A tap opens it full screen. */
export function ReturnPhoto({ photoPath }) {
  const { t } = useTranslation('returns');
  const colors = useColors();
  const query = usePhotoQuery(photoPath);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (!query.data) {
    return <MissingPhoto query={query} />;
  }

  return (
    <>
      <Touchable label={t('enlargePhoto')} onPress={() => setIsEnlarged(true)} style={styles.frame}>
        <Image source={{ uri: query.data }} resizeMode="cover" style={styles.image} />
        <View style={[styles.enlargeMark, { backgroundColor: colors.inverse }]}>
          <Icon name="arrow-expand" size={16} tone="onInverse" />
        </View>
      </Touchable>
      {isEnlarged && <PhotoViewer uri={query.data} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: radius.field, overflow: 'hidden' },
  image: { flex: 1 },
  enlargeMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.pill,
  },
});
