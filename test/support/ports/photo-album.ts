export function createTestPhotoAlbum({ files }) {
  const photoAlbum = {
    access: 'granted',
    /** The bytes of each saved image. */
    savedImages: [],
    requestAccess: async () => photoAlbum.access,
    async saveImage(path) {
      if (photoAlbum.access !== 'granted') throw new Error('saveImage requires granted access.');
      photoAlbum.savedImages.push(Buffer.from(await files.read(path)));
    },
  };
  return photoAlbum;
}
