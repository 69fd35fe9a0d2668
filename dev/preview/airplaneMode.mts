/** The preview's proxy closes the connection of each API request that has this cookie. */
export const AIRPLANE_MODE_COOKIE = 'placard-airplane-mode=on';
