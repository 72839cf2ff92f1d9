export const LOOPBACK = '127.0.0.1';

/** Where `npm run dev` listens. */
export const PORTS = { preview: 8081, server: 4000 } as const;

export function localUrl(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}
