/** The same keys as the English catalogue. Chinese has no singular, so it has no `_one` forms. */
export type Translation<English> = {
  readonly [
    Key in keyof English as Key extends `${string}_one` ? never : Key
  ]: English[Key] extends string ? string : Translation<English[Key]>;
};
