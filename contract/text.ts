/** The one way that counters, forms and the server measure text. */

/** Unicode code points in the text once it is trimmed. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}
