/** Browsers have no geocoder, and the position is not sent to a third party for one. */
export async function areaNameAt(): Promise<string | null> {
  return null;
}
