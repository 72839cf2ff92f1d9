/** The server's address, fixed when the app is bundled. Guests never use it. */
export const SERVER_URL: string | undefined = process.env.EXPO_PUBLIC_API_URL;
