import {reportsApi} from '../../services/safetyApi';
import {useAction, type ActionOf} from '../useAction';

export const useReport = (): ActionOf<typeof reportsApi.create> =>
  useAction(reportsApi.create);
