import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { PRODUCT_LINE_SOURCE } from '../../../components/catalogSources';
import {
  Button,
  Callout,
  Card,
  CodeField,
  ConfirmSheet,
  FormLoader,
  FormScreen,
  Link,
  MoneyField,
  RecordField,
  TextField,
  useSheet,
  useValidatedForm,
} from '../../../design-system';
import {
  changeFieldValue,
  createChoiceRule,
  createMoneyRule,
  createTextRule,
} from '../../../utils';
import { ProductLineSheet } from '../components/ProductLineSheet';
import { useProductQuery, useSaveProduct } from '../hooks';

const schema = yup.object({
  name: createTextRule(),
  code: createTextRule({ max: 40 }),
  productLineId: createChoiceRule(),
  listPrice: createMoneyRule(),
  unit: createTextRule({ max: 12 }),
});

function ArchiveButton({ product }) {
  const { t } = useTranslation('catalog');
  const sheet = useSheet();
  const save = useSaveProduct({
    successMessage: ({ isArchived }) => t(isArchived ? 'productArchived' : 'productRestored'),
  });
  const { id, name, isArchived } = product;
  return (
    <>
      <Button
        label={t(isArchived ? 'restore' : 'archive')}
        variant={isArchived ? 'tonal' : 'danger'}
        write={save}
        onPress={isArchived ? () => save.send({ id, isArchived: false }) : sheet.open}
        grow
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('archiveTitle', { name })}
        message={t('archiveProductMessage')}
        confirmLabel={t('archive')}
        write={save}
        variables={{ id, isArchived: true }}
        isDestructive
      />
    </>
  );
}

function ProductForm({ title, product }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const lineSheet = useSheet();
  const [knownLine, setKnownLine] = useState(
    product && { id: product.productLineId, name: product.productLineName },
  );
  const form = useValidatedForm(schema, {
    name: product?.name ?? '',
    code: product?.code ?? '',
    productLineId: product?.productLineId ?? null,
    listPrice: product?.listPrice ?? '',
    unit: product?.unit ?? t('defaultUnit'),
  });
  const save = useSaveProduct({
    successMessage: t('productSaved'),
    onSuccess: () => navigation.goBack(),
  });

  function selectNewLine(line) {
    setKnownLine(line);
    changeFieldValue(form, 'productLineId', line.id);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      write={save}
      toVariables={(values) => ({ ...values, id: product?.id })}
      submitLabel={t('actions.save')}
      secondaryAction={product && <ArchiveButton product={product} />}
    >
      {product?.isArchived && <Callout icon="archive-outline" message={t('archivedNotice')} />}
      <Card gap="lg">
        <TextField name="name" label={t('name')} />
        <CodeField name="code" label={t('code')} autoCapitalize="characters" />
        <RecordField
          name="productLineId"
          label={t('productLine')}
          source={PRODUCT_LINE_SOURCE}
          initialRecords={[knownLine]}
          empty={{ icon: 'shape-outline', message: t('linesEmptyHint') }}
        />
        <Link icon="plus" label={t('addLine')} onPress={lineSheet.open} hasChevron={false} />
      </Card>
      <Card gap="lg">
        <MoneyField name="listPrice" label={t('listPrice')} hint={t('listPriceHint')} />
        <TextField name="unit" label={t('unit')} autoCapitalize="none" />
      </Card>
      <ProductLineSheet sheet={lineSheet} onSaved={selectNewLine} />
    </FormScreen>
  );
}

export function ProductFormScreen({ route }) {
  const { t } = useTranslation('catalog');
  const title = t(route.params.id ? 'editProduct' : 'newProduct');
  const query = useProductQuery(route.params.id);
  return (
    <FormLoader title={title} queries={[query]}>
      {(product) => <ProductForm title={title} product={product} />}
    </FormLoader>
  );
}
