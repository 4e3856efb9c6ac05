/**
 * HTML that needs no further escaping. Only this module constructs it. The chunks are joined once,
 * in `toString`, so nested templates do not copy megabytes of image data at every level.
 */
class SafeHtml {
  constructor(readonly chunks: readonly string[]) {}

  toString(): string {
    return this.chunks.join('');
  }
}

export type { SafeHtml };

/** `false`, `null` and `undefined` render as nothing. */
export type HtmlContent =
  SafeHtml | string | number | false | null | undefined | readonly HtmlContent[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toChunks(content: HtmlContent): readonly string[] {
  if (content instanceof SafeHtml) return content.chunks;
  if (Array.isArray(content)) return content.flatMap(toChunks);
  if (content === false || content == null) return [];
  return [escapeHtml(String(content))];
}

/** Template tag that escapes every interpolated value except `SafeHtml`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): SafeHtml {
  return new SafeHtml(literals.flatMap((literal, index) => [literal, ...toChunks(values[index])]));
}

/** Template tag for a style element. `values` are escaped, so they cannot close the element. */
export function css(literals: TemplateStringsArray, ...values: (string | number)[]): SafeHtml {
  return new SafeHtml(['<style>', ...html(literals, ...values).chunks, '</style>']);
}

/** Escapes user input, preserves its line breaks and isolates its text direction. */
export function renderUserText(text: string): SafeHtml {
  return new SafeHtml(['<bdi>', escapeHtml(text).replace(/\r\n?|\n/g, '<br>'), '</bdi>']);
}
