import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {translator} from '../../../translations/translator';
import {reportCrash} from '../../services/crashReports';
import {queryClient} from '../../services/queryClient';
import {EmptyState} from './EmptyState';

interface State {
  crashed: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
    // Cached data that crashes a screen would crash it again.
    queryClient.clear();
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View className="flex-1 justify-center px-5">
        <EmptyState
          icon={Danger}
          title={translator.t('states.failed')}
          message={translator.t('states.crashed')}
          action={{
            label: translator.t('actions.retry'),
            onPress: () => this.setState({crashed: false}),
          }}
        />
      </View>
    );
  }
}
