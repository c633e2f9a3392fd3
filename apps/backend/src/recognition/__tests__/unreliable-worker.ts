/** Does what the "photo" spells out. */
export default function read({ jpeg }: { jpeg: Uint8Array }) {
  const order = Buffer.from(jpeg).toString();
  if (order === "crash") process.exit(1);
  if (order === "hang")
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { lines: [], barcode: null };
}
