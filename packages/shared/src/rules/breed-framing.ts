/** The breed model looks at a square of this many pixels a side. */
export const BREED_MODEL_SIDE = 224

export interface Framing {
  crop: { left: number; top: number; side: number }
  /** The sides to scale the cropped square to, one after another. */
  steps: number[]
}

/**
 * How a photo becomes the model's square: its centre, scaled down by halves. Android blends only
 * the four nearest pixels as it scales, so one big step would turn fur into noise.
 */
export function frameForBreedModel({ width, height }: { width: number; height: number }): Framing {
  const side = Math.min(width, height)
  const steps = [BREED_MODEL_SIDE]
  for (let step = BREED_MODEL_SIDE * 2; step < side; step *= 2) steps.unshift(step)
  return {
    crop: { left: Math.floor((width - side) / 2), top: Math.floor((height - side) / 2), side },
    steps,
  }
}
