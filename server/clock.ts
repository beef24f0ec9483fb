/** The present time. The sandbox and the tests pass one that can be moved. */
export type TClock = () => Date;

export function later(from: Date, ms: number): Date {
  return new Date(from.getTime() + ms);
}
