/** The keys of a Ukrainian namespace, less the two plural forms that English lacks. */
export type Translation<Source> = {
  [
    Key in keyof Source as Key extends `${string}_${'few' | 'many'}` ? never : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
