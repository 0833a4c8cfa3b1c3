import { render } from '@testing-library/react-native';
import { isValidElement } from 'react';
import { TextInput } from 'react-native';
import { AppRoot } from '../../src/app/AppRoot';
import { features } from '../../src/app/features';
import { registerFeatures } from '../../src/app/registry';
import { TAB_ROUTES } from '../../src/hooks';
import { Route } from '../../src/routes';
import { usePreferenceStore } from '../../src/stores/preferences';
import { useSessionStore } from '../../src/stores/session';
import { createFakePushService } from '../push';
import { API_ADDRESS } from './api';
import { createUser } from './factories';

const SUBJECT_ROUTE = 'TestSubject';
const featureRegistry = registerFeatures(features);

function DateInput({ value, onChange }) {
  return <TextInput aria-label="Date" value={value} onChangeText={onChange} />;
}

function createServices(overrides) {
  const cancelPhoto = async () => ({ status: 'cancelled' });
  return {
    apiAddress: API_ADDRESS,
    push: createFakePushService(),
    camera: { takePhoto: cancelPhoto, choosePhoto: cancelPhoto },
    datePicker: { Component: DateInput, isInline: true },
    haptics: { tap: jest.fn(), success: jest.fn(), warning: jest.fn() },
    ...overrides,
  };
}

function getInitialRoute(subject, params) {
  if (TAB_ROUTES.includes(subject)) {
    return { name: Route.Tabs, params: { screen: subject, params } };
  }
  return { name: isValidElement(subject) ? SUBJECT_ROUTE : subject, params };
}

/**
 * Starts the whole app and opens `subject`: a route name, or an element shown as a screen.
 * Resolves to the app's services.
 *
 * @param {object} [options]
 * @param {?object} [options.user] null to start signed out
 * @param {object} [options.params] the route's params
 * @param {object} [options.services] replacements for the default fakes
 * @param {object} [options.screens] replacements for registered screens, by route name
 */
export async function renderWithProviders(subject, options = {}) {
  const { user = createUser(), params, language = 'en', screens } = options;
  const services = createServices(options.services);
  const registry = {
    ...featureRegistry,
    screens: { ...featureRegistry.screens, [SUBJECT_ROUTE]: () => subject, ...screens },
  };
  // Starts from the initial state, so that nothing of the previous test's session remains.
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    token: user && `token-${user.id}`,
    user,
  });
  usePreferenceStore.setState({ language, appearance: 'light' });

  await render(
    <AppRoot
      services={services}
      registry={registry}
      initialRoute={getInitialRoute(subject, params)}
    />,
  );
  return services;
}
