import { generate } from "selfsigned";

export interface Certificate {
  cert: string;
  key: string;
}

const IP_ADDRESS_NAME = 7;

/** A fresh certificate for 127.0.0.1, which is its own authority. */
export async function createLoopbackCertificate(): Promise<Certificate> {
  const pems = await generate([{ name: "commonName", value: "127.0.0.1" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [
      {
        name: "subjectAltName",
        altNames: [{ type: IP_ADDRESS_NAME, ip: "127.0.0.1" }],
      },
    ],
  });
  return { cert: pems.cert, key: pems.private };
}
