import {File, Paths} from 'expo-file-system';
import type {PhotoStore} from '../photoStore';

// No path is stored, because iOS moves the folder at each update. Decoders go
// by the content, but iOS adds ".png" to a name that has no extension.
const fileOf = (id: string): File =>
  new File(Paths.document, `unsent-${id}.jpg`);

export const photoStore: PhotoStore = {
  save: (id, pickedUri) => new File(pickedUri).copy(fileOf(id)),
  uriOf: id => Promise.resolve(fileOf(id).uri),
  remove(id) {
    const file = fileOf(id);
    if (file.exists) {
      file.delete();
    }
  },
};
