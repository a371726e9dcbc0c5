/* eslint-disable */
/** To be deleted with its last caller. */
export const watchLease = (_listener: () => void) => (): void => undefined;
