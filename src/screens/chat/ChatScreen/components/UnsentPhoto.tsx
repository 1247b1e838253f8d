import type {ReactNode} from 'react';
import {UploadProgress} from '../../../../components/images/UploadProgress';
import {useDeliveries} from '../../../../store/deliveries';
import {StoredPhotoTile} from './StoredPhotoTile';

interface Props {
  id: string;
  conversationId: string;
}

export function UnsentPhoto({id, conversationId}: Props): ReactNode {
  const upload = useDeliveries(all => all[conversationId]?.upload);
  return (
    <StoredPhotoTile id={id} className="h-40 rounded-[20px]">
      {upload?.photoId === id && <UploadProgress progress={upload.progress} />}
    </StoredPhotoTile>
  );
}
