import Share from 'react-native-share';
import type {Device} from '../device';

export const share: Device['share'] = content =>
  Share.open({...content, failOnCancel: false});
