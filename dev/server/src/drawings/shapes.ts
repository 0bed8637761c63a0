export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`

export const oval = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`

export const placed = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`

/** The parts and their reflection across x = 0. */
export const paired = (...parts: string[]) => parts.join('') + placed('scale(-1 1)', ...parts)

/** A filled outline, with markings that stop at its edge. */
export const marked = (name: string, outline: string, fill: string, ...markings: string[]) =>
  `${shape(outline, fill)}<clipPath id="${name}"><path d="${outline}"/></clipPath><g clip-path="url(#${name})">${markings.join('')}</g>`
