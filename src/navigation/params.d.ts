import type {RootParams} from './rootStack';

// Gives useNavigation() every screen's name and parameters.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
