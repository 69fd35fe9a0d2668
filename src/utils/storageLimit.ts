/** Hermes implements TextEncoder, but React Native's types do not declare it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** AsyncStorage on Android accepts a value of 2 MB or more, but cannot read it back. */
export function assertStorableSize(value: string, maxBytes: number): void {
  const sizeBytes = new TextEncoder().encode(value).length;
  if (sizeBytes > maxBytes) {
    throw new RangeError(
      `Stored value has ${sizeBytes} bytes, expected at most ${maxBytes}`,
    );
  }
}
