import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, FieldFrame, Row, useField } from '../../../design-system';
import { PhotoProgress, ReturnPhoto } from './ReturnPhoto';

function PhotoControls({ upload, photoPath }) {
  const { t } = useTranslation('returns');
  if (upload.write.isPending) {
    return <PhotoProgress label={t('uploadingPhoto')} />;
  }
  if (photoPath) {
    return (
      <>
        <ReturnPhoto photoPath={photoPath} />
        <Button
          label={t('removePhoto')}
          icon="trash-can-outline"
          variant="neutral"
          onPress={upload.removePhoto}
        />
      </>
    );
  }
  const buttonProps = { variant: 'tonal', write: upload.write, grow: true };
  return (
    <Row align="stretch">
      <Button
        label={t('takePhoto')}
        icon="camera-outline"
        onPress={upload.takePhoto}
        {...buttonProps}
      />
      <Button
        label={t('choosePhoto')}
        icon="image-outline"
        onPress={upload.choosePhoto}
        {...buttonProps}
      />
    </Row>
  );
}

/** The form's `photoPath`. `upload` comes from usePhotoUpload. */
export function PhotoField({ upload }) {
  const { t } = useTranslation('returns');
  const field = useField('photoPath');
  return (
    <FieldFrame label={t('photo')} error={field.error} isOptional>
      <PhotoControls upload={upload} photoPath={field.value} />
      {upload.notice ? (
        <View role="alert">
          <Callout {...upload.notice} />
        </View>
      ) : null}
    </FieldFrame>
  );
}
