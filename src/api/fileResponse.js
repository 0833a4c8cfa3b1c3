/* global btoa */

// Keeps each call of String.fromCharCode within the engine's limit on arguments.
const CHUNK_BYTE_COUNT = 8192;

function toBinaryString(buffer) {
  const bytes = new Uint8Array(buffer);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    text += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return text;
}

/** An axios `transformResponse`: a file becomes a `data:` URI, and an API error its JSON. */
export function decodeFileResponse(buffer, headers) {
  const contentType = headers.get('Content-Type') ?? '';
  const content = toBinaryString(buffer);
  return contentType.includes('json')
    ? JSON.parse(content)
    : `data:${contentType};base64,${btoa(content)}`;
}
