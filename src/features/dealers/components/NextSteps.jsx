import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { isPositiveMoney } from '../../../utils';
import { describeExpiries } from '../dealerContent';

function StepCard({ steps }) {
  const shownSteps = steps.filter(Boolean);
  return shownSteps.length === 0 ? null : (
    <Card isDivided>
      {shownSteps.map((step) => (
        <ListRow key={step.title} {...step} />
      ))}
    </Card>
  );
}

/** Whoever manages users adds one. Anyone else waits for the dealer to apply. */
function useFirstUserStep({ id, name, contactName }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const openUserForm = linkTo(Route.UserForm, { dealer: { id, name, contactName } });
  return {
    icon: 'account-plus-outline',
    title: t('prerequisites.noUser'),
    subtitle: t(openUserForm ? 'prerequisites.addUserHint' : 'prerequisites.noUserHint'),
    onPress: openUserForm ?? linkTo(Route.ApplicationList),
  };
}

/** What the dealer lacks before it can order. `userCount` is undefined while it loads. */
export function OrderPrerequisites({ dealer, userCount, actions }) {
  const { t } = useTranslation('dealers');
  const describeStep = (name, { icon, onPress }) => ({
    icon,
    onPress,
    title: t(`prerequisites.${name}`),
    subtitle: t(`prerequisites.${name}Hint`),
  });
  const firstUserStep = useFirstUserStep(dealer);
  const needsTerms = !isPositiveMoney(dealer.creditLimit) && !dealer.hasTermsInReview;
  return (
    <StepCard
      steps={[
        !dealer.hasAuthorisation && describeStep('noLine', actions.authorise),
        needsTerms && describeStep('noCredit', actions.requestTerms),
        userCount === 0 && firstUserStep,
      ]}
    />
  );
}

/** `linkToTab(tab)` gives an `onPress`, or undefined for a tab that the user does not have. */
export function Reminders({ dealer, linkToTab }) {
  const { t } = useTranslation('dealers');
  return (
    <StepCard
      steps={[
        dealer.expiryDates.length > 0 && {
          icon: 'calendar-alert-outline',
          tone: 'warning',
          title: describeExpiries(dealer, t),
          subtitle: t('expiry.hint'),
          onPress: linkToTab('products'),
        },
        dealer.hasTermsInReview && {
          icon: 'calendar-clock-outline',
          tone: 'info',
          title: t('attention.termsInReview'),
          subtitle: t('terms.inReviewHint'),
          onPress: linkToTab('terms'),
        },
      ]}
    />
  );
}
