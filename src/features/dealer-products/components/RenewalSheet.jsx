import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  Card,
  CheckRow,
  ExpandableCard,
  FieldError,
  FormSheet,
  ListRow,
  Stack,
  useField,
} from '../../../design-system';
import { createChoiceRule, getToday, joinParts, toggleItem } from '../../../utils';
import { describeExpiry, EndDateField, getPeriodEnd, getRenewalStart } from '../../prices';
import {
  AUTHORISATION_MONTH_COUNTS,
  createLineIdsRule,
  DEFAULT_MONTH_COUNT,
} from '../authorisations';
import { useRenewLines } from '../hooks';

// A longer checklist starts closed, so that the button stays in view.
const MAX_OPEN_LINE_COUNT = 4;

const schema = yup.object({ authorisationIds: createLineIdsRule(), validTo: createChoiceRule() });

/** The first day that none of `authorisations` covers. */
function getSharedStart(authorisations) {
  const starts = authorisations.map(({ validTo }) => getRenewalStart(validTo));
  return starts.sort().at(-1) ?? getToday();
}

const describeLine = (line, showsDealer) => ({
  title: line.productLineName,
  subtitle: joinParts(showsDealer && line.dealerName, describeExpiry(line)),
});

function LineChecklist({ lines, showsDealer }) {
  const { t } = useTranslation('dealer-products');
  const { value: selectedIds, onChange } = useField('authorisationIds');
  const soleLine = selectedIds.length === 1 && lines.find(({ id }) => id === selectedIds[0]);
  const title = soleLine
    ? joinParts(soleLine.productLineName, showsDealer && soleLine.dealerName)
    : t('renewal.selectedCount', { count: selectedIds.length });
  return (
    <Stack gap="sm">
      <ExpandableCard
        title={title}
        subtitle={selectedIds.length < lines.length ? t('renewal.selectionHint') : undefined}
        isInitiallyOpen={lines.length <= MAX_OPEN_LINE_COUNT}
      >
        {lines.map((line) => (
          <CheckRow
            key={line.id}
            {...describeLine(line, showsDealer)}
            isChecked={selectedIds.includes(line.id)}
            onChange={(isChecked) => onChange(toggleItem(selectedIds, line.id, isChecked))}
          />
        ))}
      </ExpandableCard>
      <FieldError name="authorisationIds" />
    </Stack>
  );
}

function RenewalFields({ lines, showsDealer }) {
  const { t } = useTranslation('dealer-products');
  const selectedIds = useWatch({ name: 'authorisationIds' });
  return (
    <>
      {lines.length > 1 ? (
        <LineChecklist lines={lines} showsDealer={showsDealer} />
      ) : (
        <Card isDivided>
          <ListRow icon="shield-check-outline" {...describeLine(lines[0], showsDealer)} />
        </Card>
      )}
      <EndDateField
        label={t('renewal.validTo')}
        startDate={getSharedStart(lines.filter(({ id }) => selectedIds.includes(id)))}
        monthCounts={AUTHORISATION_MONTH_COUNTS}
      />
    </>
  );
}

/** Renews the authorisations in `sheet.value`, and any of `candidates` that the user adds. */
export function RenewalSheet({ sheet, candidates = [], showsDealer }) {
  const { t } = useTranslation('dealer-products');
  const renew = useRenewLines({ successMessage: (_, body) => t('renewal.done', body) });
  const chosenLines = sheet.value ?? [];
  const authorisationIds = chosenLines.map(({ id }) => id);
  const validTo = getPeriodEnd(getSharedStart(chosenLines), DEFAULT_MONTH_COUNT);
  const otherLines = candidates.filter(
    (line) => !authorisationIds.includes(line.id) && line.validTo < validTo,
  );
  const lines = [...chosenLines, ...otherLines];

  return (
    <FormSheet
      sheet={sheet}
      title={t('renewal.title')}
      schema={schema}
      defaultValues={{ authorisationIds, validTo }}
      submitLabel={t('renewal.submit')}
      write={renew}
    >
      <RenewalFields lines={lines} showsDealer={showsDealer} />
    </FormSheet>
  );
}
