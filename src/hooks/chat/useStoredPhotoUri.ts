import {useQuery} from '@tanstack/react-query';
import {getDevice} from '../../device/device';
import {imageKeys} from '../images/imageCache';

export const useStoredPhotoUri = (id: string): string | undefined =>
  useQuery({
    queryKey: [...imageKeys.all, 'stored', id],
    queryFn: () => getDevice().photoStore.uriOf(id),
    networkMode: 'always',
    staleTime: 'static',
  }).data;
