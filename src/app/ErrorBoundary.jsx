import { Component } from 'react';
import { erasePersistedCache } from '../api/persistedCache';
import { EmptyState, Stack } from '../design-system';
import { i18n } from '../i18n';

/** Replaces a crashed app with a way to start again. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  // Cached data may be what failed to render, and would then fail at every start.
  restart = async () => {
    await erasePersistedCache();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Stack justify="center" grow>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('states.crashed')}
          message={i18n.t('states.crashedHint')}
          action={{ label: i18n.t('actions.retry'), icon: 'refresh', onPress: this.restart }}
        />
      </Stack>
    );
  }
}
