import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../ui';

function CrashNotice({ onRestart }) {
  const { t } = useTranslation('navigation');
  return (
    <Screen>
      <EmptyState
        isScrollable
        icon="alert-triangle"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh-cw', onPress: onRestart }}
      />
    </Screen>
  );
}

/**
 * Replaces `children` after a render error, and mounts them again on Restart. It sits below the
 * sync client, so the queue keeps being sent.
 * @extends {Component<{onError?: () => void, children: import('react').ReactNode}>}
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
  }
}
