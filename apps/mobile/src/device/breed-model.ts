/** The bundled breed model, loaded and ready. It takes one photo at a time. */
export interface BreedModel {
  /** Takes the model's square as RGB bytes, row by row, and gives each class's probability. */
  score(pixels: Uint8Array<ArrayBuffer>): Promise<number[]>
}
