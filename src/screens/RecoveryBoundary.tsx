import {Component, type PropsWithChildren} from 'react';
import {EmptyState} from '../components/EmptyState';
import {Backdrop, Body} from '../components/Frame';
import {useLanguage} from '../contexts/LanguageContext';

function RecoveryScreen({onRestart}: {onRestart(): void}) {
  const {t} = useLanguage();
  return (
    <Backdrop>
      <Body>
        <EmptyState
          icon="triangle-exclamation"
          message={t('recovery.message')}
          action={{label: t('recovery.restart'), onPress: onRestart}}
        />
      </Body>
    </Backdrop>
  );
}

/** Catches a render error. The records live above it, and are not touched. */
export class RecoveryBoundary extends Component<PropsWithChildren> {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    return this.state.failed ? (
      <RecoveryScreen onRestart={() => this.setState({failed: false})} />
    ) : (
      this.props.children
    );
  }
}
