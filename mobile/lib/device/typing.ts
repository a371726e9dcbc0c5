/**
 * Calls back just before a character is typed, wherever the focus is. Returns how to stop. A phone
 * reports no keys outside a field, and its buttons take no focus from one.
 */
export const watchTyping: (listener: () => void) => () => void = () => () => {};
