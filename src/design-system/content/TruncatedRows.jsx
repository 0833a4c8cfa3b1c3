import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Icon } from '../basics/Icon';
import { ListRow } from './ListRow';

const INITIAL_ROW_COUNT = 20;

/** The rows of a divided Card, which mounts the first 20 `items` until the user asks for all. */
export function TruncatedRows({ items, keyExtractor, renderItem }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shownItems = showsAll ? items : items.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      {shownItems.map((item, index) => (
        <Fragment key={keyExtractor(item)}>
          {index > 0 && <Divider bold />}
          {renderItem(item)}
        </Fragment>
      ))}
      {shownItems.length < items.length && (
        <>
          <Divider bold />
          <ListRow
            title={t('actions.showAll', { total: items.length })}
            titleTone="primary"
            trailing={<Icon name="chevron-down" tone="primary" />}
            onPress={() => setShowsAll(true)}
          />
        </>
      )}
    </>
  );
}
