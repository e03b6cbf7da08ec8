// TODO: not built yet.
export type PhotoAlbum = object;
