import type {PhotoStore} from '../../src/device/photoStore';

const openCache = (): Promise<Cache> => caches.open('unsent-photos');

export const photoStore: PhotoStore = {
  save: async (id, pickedUri) =>
    (await openCache()).put(`/${id}`, await fetch(pickedUri)),
  async uriOf(id) {
    const saved = (await caches.match(`/${id}`)) as Response;
    return URL.createObjectURL(await saved.blob());
  },
  remove: id => void openCache().then(cache => cache.delete(`/${id}`)),
};
