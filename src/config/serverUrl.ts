/** The server that release builds use, without a trailing slash. */
export const SERVER_URL: `https://${string}` = 'https://placard.example.org';
