import { encode } from 'html-entities'

/** Markup that is safe to embed. Build it with `html`, never from user text. */
export type Html = { readonly markup: string }

type Interpolation = Html | readonly Interpolation[] | number | string | false | undefined

/** A template tag that escapes interpolated strings, joins arrays, and omits false and undefined. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  }
}

function serializeValue(value: Interpolation): string {
  if (value === false || value === undefined) {
    return ''
  }
  if (typeof value !== 'object') {
    return encode(String(value))
  }
  return 'markup' in value ? value.markup : value.map(serializeValue).join('')
}
