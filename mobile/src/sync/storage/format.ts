/** Raise it when a stored shape changes, and convert earlier versions in decodeValue so that queued writes survive. */
const FORMAT_VERSION = 1;

interface Envelope<Value> {
  formatVersion: number;
  value: Value;
}

export function encodeValue(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

export function decodeValue<Value>(content: Uint8Array): Value {
  const { formatVersion, value } = JSON.parse(new TextDecoder().decode(content)) as Envelope<Value>;
  if (formatVersion !== FORMAT_VERSION) throw new Error(`formatVersion ${formatVersion} is not ${FORMAT_VERSION}`);
  return value;
}
