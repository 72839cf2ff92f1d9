import { Component, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { ProblemScreen } from '../components/screen/ProblemScreen';
import { useTexts } from '../i18n/texts';

function CrashScreen({ onLeave }: { onLeave(): void }): ReactNode {
  const { t } = useTexts();
  return (
    <ProblemScreen title={t('crash.title')} body={t('crash.body')}>
      <Button label={t('crash.home')} onPress={onLeave} />
    </ProblemScreen>
  );
}

interface State {
  hasCrashed: boolean;
}

/** Catches a screen that throws. The store lives above it, so starting again at Home loses nothing. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onLeave={() => this.setState({ hasCrashed: false })} />;
  }
}
