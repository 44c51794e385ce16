import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { i18n } from '../i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18n.t('crashState.title')}
          message={i18n.t('crashState.message')}
          action={{
            label: i18n.t('actions.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
