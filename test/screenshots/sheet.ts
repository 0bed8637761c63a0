import sharp from 'sharp'

const GAP = 16

/** Lays rows of pictures out on one sheet. */
export async function saveSheet(rows: string[][], path: string) {
  const join = (pictures: (string | Buffer)[], across: number) =>
    sharp(pictures, { join: { across, shim: GAP, background: '#8C8479' } }).png()
  const strips = await Promise.all(rows.map(row => join(row, row.length).toBuffer()))
  await join(strips, 1).toFile(path)
}
