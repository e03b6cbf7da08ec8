/** The URI of a directory that widgets can read. Metro resolves the platform's module. */
export const WIDGET_DIRECTORY: string;
