/** Text that is already HTML. Only the tags in this file make it. */
class Trusted {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type Markup = Trusted;

export type Piece = Markup | string | number | false | null | undefined | readonly Piece[];

function render(piece: Piece): string {
  if (piece instanceof Trusted) return piece.toString();
  if (Array.isArray(piece)) return piece.map(render).join('');
  if (piece === false || piece == null) return '';
  return String(piece).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes everything put into it, except other markup. */
export function html(strings: TemplateStringsArray, ...pieces: Piece[]): Markup {
  return new Trusted(strings.map((string, index) => string + render(pieces[index])).join(''));
}

/** A style element. What is put into it is escaped too, so it can't close the element. */
export function css(strings: TemplateStringsArray, ...values: (string | number)[]): Markup {
  return new Trusted(`<style>${html(strings, ...values)}</style>`);
}

/** What a member typed, with its line breaks, kept from turning the text around it right to left. */
export function typed(text: string): Markup {
  return new Trusted(`<bdi>${render(text).replace(/\r\n?|\n/g, '<br>')}</bdi>`);
}
