import { EmptyState, Screen, ScrollBody } from '../../../design-system';

/** Stands in for a form that cannot be used yet. Other props go to EmptyState. */
export function FormUnavailable({ screenTitle, ...emptyStateProps }) {
  return (
    <Screen title={screenTitle}>
      <ScrollBody>
        <EmptyState {...emptyStateProps} />
      </ScrollBody>
    </Screen>
  );
}
