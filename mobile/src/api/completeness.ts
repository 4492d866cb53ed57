/** The end-of-central-directory record that closes a ZIP without a comment. */
const ZIP_END_RECORD = { sizeBytes: 22, signature: [0x50, 0x4b, 0x05, 0x06] };

/**
 * Detects a truncated response body. On Android, expo/fetch ends a body without an error when the connection fails
 * before the app starts to stream it.
 */
export class CompletenessCheck {
  receivedBytes = 0;
  private lastBytes: number[] = [];

  constructor(private readonly headers: Headers) {}

  addChunk(chunk: Uint8Array): void {
    const { sizeBytes } = ZIP_END_RECORD;
    this.receivedBytes += chunk.length;
    this.lastBytes = [...this.lastBytes, ...chunk.slice(-sizeBytes)].slice(-sizeBytes);
  }

  assertComplete(): void {
    const expectedBytes = Number(this.headers.get('Content-Length'));
    if (this.receivedBytes < expectedBytes) {
      throw new Error(`body has ${this.receivedBytes} bytes, expected ${expectedBytes}`);
    }
    // A ZIP is the only download that the server streams without a Content-Length.
    const isZip = this.headers.get('Content-Type') === 'application/zip';
    if (isZip && ZIP_END_RECORD.signature.some((byte, index) => this.lastBytes[index] !== byte)) {
      throw new Error(`ZIP of ${this.receivedBytes} bytes has no end-of-central-directory record`);
    }
  }
}
