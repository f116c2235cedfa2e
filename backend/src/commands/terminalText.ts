/** Makes anyone's text safe to print. */

/** Control characters, line separators, and the marks that reverse the direction of text. */
const ACTIVE_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/gu;

/**
 * Spells out, as `\u001b`, each character that a terminal would act on, line breaks included.
 * That is JSON's own escape, so one line of JSON keeps its meaning.
 */
export function terminalText(text: string): string {
  return text.replace(
    ACTIVE_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
