/** The web app is built once for any region, and gets its tiles from the server that serves it. */
export async function readArchive(): Promise<Uint8Array | null> {
  return null;
}
