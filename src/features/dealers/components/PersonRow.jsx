import { useTranslation } from 'react-i18next';
import { IconButton, ListRow } from '../../../design-system';
import { createCallHandler, joinParts } from '../../../utils';

/** A person with a button that calls their `mobile`. */
export function PersonRow({ name, mobile, detail, onPress }) {
  const { t } = useTranslation('dealers');
  const call = createCallHandler(mobile);
  return (
    <ListRow
      avatarName={name}
      title={name}
      subtitle={joinParts(detail, mobile)}
      onPress={onPress}
      action={
        call && (
          <IconButton
            icon="phone-outline"
            label={t('callPerson', { name })}
            tone="primary"
            onPress={call}
            isPlain
          />
        )
      }
    />
  );
}
