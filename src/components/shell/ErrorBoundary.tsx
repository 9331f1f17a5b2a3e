import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

type Props = { children: ReactNode };

type State = { hasError: boolean };

export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          title={i18n.t('shell.crash.title')}
          message={i18n.t('shell.crash.message')}
          actionLabel={i18n.t('common.tryAgain')}
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
