/** A released app talks to its server over TLS or not at all. */
export function checkApiUrl(address: string | undefined): string {
  if (!address?.startsWith("https://")) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be the server's https:// address.",
    );
  }
  return address.replace(/\/$/, "");
}
