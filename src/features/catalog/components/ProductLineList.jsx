import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuSheet, PagedList, RecordCard, useSheet } from '../../../design-system';
import { useProductLineList, useSaveProductLine } from '../hooks';
import { useCatalogFilters } from '../useCatalogFilters';
import { ProductLineSheet } from './ProductLineSheet';

export function ProductLineList() {
  const { t } = useTranslation('catalog');
  const { params, listProps } = useCatalogFilters(t('lineName'));
  const query = useProductLineList(params);
  const menuSheet = useSheet();
  const nameSheet = useSheet();
  const archiveSheet = useSheet();
  const save = useSaveProductLine({ successMessage: t('lineSaved') });
  const line = menuSheet.value;

  const archiveAction = line?.isArchived
    ? {
        label: t('restore'),
        icon: 'archive-arrow-up-outline',
        onPress: () => save.send({ id: line.id, isArchived: false }),
      }
    : {
        label: t('archive'),
        icon: 'archive-outline',
        onPress: archiveSheet.open,
        isDestructive: true,
      };

  return (
    <>
      <PagedList
        query={query}
        {...listProps}
        create={{ label: t('addLine'), onPress: nameSheet.open }}
        empty={{ icon: 'shape-outline', message: t('linesEmptyHint') }}
        renderItem={(item) => (
          <RecordCard
            icon="shape-outline"
            tone={item.isArchived ? 'neutral' : 'primary'}
            title={item.name}
            subtitle={t('productCount', { count: item.productCount })}
            onPress={() => menuSheet.open(item)}
          />
        )}
      />
      <MenuSheet
        sheet={menuSheet}
        title={line?.name}
        actions={[
          { label: t('renameLine'), icon: 'pencil-outline', onPress: () => nameSheet.open(line) },
          archiveAction,
        ]}
      />
      <ProductLineSheet sheet={nameSheet} />
      <ConfirmSheet
        sheet={archiveSheet}
        title={t('archiveTitle', { name: line?.name })}
        message={t('archiveLineMessage')}
        confirmLabel={t('archive')}
        write={save}
        variables={{ id: line?.id, isArchived: true }}
        isDestructive
      />
    </>
  );
}
