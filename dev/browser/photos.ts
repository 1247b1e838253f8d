import type {Photos} from '../../src/device/photos';
import {compressPhoto} from '../../src/device/native/compressPhoto';

export const photos: Photos = {
  pick: limit =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: limit > 1,
      });
      input.onchange = input.oncancel = () =>
        resolve(
          Array.from(input.files ?? [])
            .slice(0, limit)
            .map(file => ({
              uri: URL.createObjectURL(file),
              fileName: file.name,
            })),
        );
      input.click();
    }),
  async compress(photo) {
    const file = await compressPhoto(photo.uri);
    const form = new FormData();
    form.append('file', await (await fetch(file.uri)).blob(), photo.fileName);
    return {...file, form};
  },
};
