import type {Image} from '@hitoase/contract/images';
import {clsx} from 'clsx';
import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useInReview} from '../../hooks/images/useInReview';
import {useCurrentImages} from '../../hooks/images/useCurrentImages';
import {useUploads} from '../../hooks/images/useUploads';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {useOnline} from '../../store/connection';
import {Icon} from '../Icon';
import {Photo} from '../images/Photo';
import {RemovePhotoButton} from '../images/RemovePhotoButton';
import {UploadTile} from '../images/UploadTile';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldProps} from './FieldFrame';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  FieldProps<Values, Parsed>,
  'control'
> {
  form: SchemaForm<Values, Parsed>;
  /** With it, the value is a list of ids; without, one id or null. */
  max?: number;
  /** The images whose ids the form starts with. */
  initial?: Image[] | Image | null;
  /** The one photo in use. It comes back when its replacement is removed. */
  current?: Image | null;
}

const TILE = 'h-24 w-[48%] min-[360px]:w-[31%]';

/** The value of an unfinished upload. It isn't a valid id, so the form can't be saved. */
const UNFINISHED = 'unfinished';

export function PhotoField<Values extends FieldValues, Parsed>({
  form: {control, waitFor},
  name,
  max,
  initial,
  current,
  ...frame
}: Props<Values, Parsed>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const online = useOnline();
  const {field, fieldState} = useController({control, name});
  const [images, setImages] = useState([initial ?? []].flat());
  const {uploads, pick, retry, remove} = useUploads(image =>
    setImages(others => (max ? [...others, image] : [image])),
  );
  const {visible, usable} = useCurrentImages(images);
  const inReview = useInReview(images);
  const ids = [...usable.map(({id}) => id), ...uploads.map(() => UNFINISHED)];
  const room = (max ?? 1) - ids.length;
  const uploading = uploads.some(({error}) => !error);
  const reason = uploads.find(({error}) => error)?.error;

  const removeImage = ({id}: Image): void =>
    setImages(
      current && current.id !== id
        ? [current]
        : images.filter(kept => kept.id !== id),
    );

  useEffect(() => {
    // A hidden or rejected photo keeps its id here, since null would remove the
    // old photo.
    const value = max ? ids : (ids[0] ?? images[0]?.id ?? null);
    if (String(value ?? '') !== String(field.value ?? '')) {
      field.onChange(value);
    }
  });
  const holdSave = useEffectEvent(waitFor);
  useEffect(() => {
    if (uploading) {
      let release: () => void;
      holdSave(new Promise<void>(resolve => (release = resolve)));
      return () => release();
    }
  }, [uploading]);

  return (
    <FieldFrame
      hint={t(inReview ? 'inReviewHint' : 'private')}
      note={max ? t('count', {taken: ids.length, max}) : undefined}
      error={
        reason
          ? {type: 'server', message: t('notUploaded', {reason})}
          : fieldState.error
      }
      {...frame}>
      <View className="flex-row flex-wrap gap-2.5">
        {visible.map(image => (
          <View key={image.id} className={TILE}>
            <Photo
              image={image}
              showsApproval
              className="flex-1 rounded-2xl bg-raised"
            />
            <RemovePhotoButton onPress={() => removeImage(image)} />
          </View>
        ))}
        {uploads.map(upload => (
          <UploadTile
            key={upload.key}
            upload={upload}
            onRetry={retry}
            onRemove={remove}
            className={TILE}
          />
        ))}
        {room > 0 && (
          <Touchable
            aria-label={t('add')}
            disabled={!online}
            className={clsx(
              TILE,
              'items-center justify-center rounded-2xl border border-dashed border-outline',
              !online && 'opacity-40',
            )}
            onPress={() => {
              if (max) {
                setImages(usable);
              }
              pick(room);
            }}>
            <Icon glyph={GalleryAdd} size={26} />
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}
