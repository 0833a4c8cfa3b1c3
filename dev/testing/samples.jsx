// A list and a form of made-up parts, for the tests of the shared components.
import { useNavigation } from '@react-navigation/native';
import * as yup from 'yup';
import { http, usePagedQuery, useWrite } from '../../src/api';
import {
  FormScreen,
  MoneyField,
  PagedList,
  RecordCard,
  Screen,
  TextField,
  useSearch,
  useValidatedForm,
} from '../../src/design-system';
import { createMoneyRule, createTextRule } from '../../src/utils';
import { fillField } from './actions';

export const partSource = {
  queryKey: ['parts'],
  fetchPage: (params) => http.get('/parts', params),
};

export const useCreatePart = (options) =>
  useWrite((body, writeOptions) => http.post('/parts', body, writeOptions), options);

export function PartList({ onCreate }) {
  const search = useSearch();
  const query = usePagedQuery({ ...partSource, params: { search: search.value } });
  return (
    <Screen title="Parts">
      <PagedList
        query={query}
        search={search}
        create={{ label: 'Add part', onPress: onCreate }}
        renderItem={(part) => <RecordCard title={part.name} />}
      />
    </Screen>
  );
}

const partSchema = yup.object({ name: createTextRule(), price: createMoneyRule() });

export function PartForm() {
  const navigation = useNavigation();
  const form = useValidatedForm(partSchema, { name: '', price: '' });
  const createPart = useCreatePart({
    successMessage: 'Part saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title="New part" form={form} write={createPart}>
      <TextField name="name" label="Name" />
      <MoneyField name="price" label="Price" />
    </FormScreen>
  );
}

export async function fillPartForm({ name = 'Valve', price = '80' } = {}) {
  await fillField('Name', name);
  await fillField('Price', price);
}
