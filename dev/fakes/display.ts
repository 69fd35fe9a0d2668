export const PHONE_SIZE = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
