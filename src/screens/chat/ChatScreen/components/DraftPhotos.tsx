import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {RemovePhotoButton} from '../../../../components/images/RemovePhotoButton';
import {changeDraftPhotos, type StoredPhoto} from '../../../../store/outbox';
import {StoredPhotoTile} from './StoredPhotoTile';

interface Props {
  conversationId: string;
  photos: StoredPhoto[];
}

export const DraftPhotos = ({conversationId, photos}: Props): ReactNode => (
  <ScrollView horizontal keyboardShouldPersistTaps="handled">
    {photos.map(({id}) => (
      <StoredPhotoTile
        key={id}
        id={id}
        className="mr-2 h-24 w-[108px] rounded-2xl">
        <RemovePhotoButton
          onPress={() =>
            changeDraftPhotos(conversationId, all =>
              all.filter(photo => photo.id !== id),
            )
          }
        />
      </StoredPhotoTile>
    ))}
  </ScrollView>
);
