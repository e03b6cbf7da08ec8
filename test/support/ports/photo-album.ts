// TODO: not built yet.
export function createTestPhotoAlbum(_basics) {
  return {};
}
