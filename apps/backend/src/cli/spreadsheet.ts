import { readFile, stat } from 'node:fs/promises'
import { ApiError } from '@whiskerhood/shared'
import { CsvError, parse } from 'csv-parse/sync'

const MAX_MEGABYTES = 20
const DELIMITERS = [',', ';', '\t', '|']

export const badFile = (message: string) =>
  new ApiError('invalid_input', { message: `${message}\nNothing was imported.` })

export async function readText(path: string): Promise<string> {
  const file = await stat(path).catch(() => undefined)
  if (!file?.isFile()) throw badFile(`There is no file at ${path}.`)
  if (file.size > MAX_MEGABYTES * 1e6)
    throw badFile(`Split the file: it is over ${MAX_MEGABYTES} MB.`)
  const bytes = await readFile(path)
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw badFile('The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".')
  }
}

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number
  cells: string[]
}

function parseRows(text: string, delimiter: string): SheetRow[] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
    }).map((cells, index) => ({ number: index + 1, cells: cells.map(cell => cell.trim()) }))
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw badFile(`Row ${Number(error.records) + 1}: A quotation mark is misplaced or not closed.`)
  }
}

/**
 * The table in a CSV file, or nothing if no row is its header. The header tells the delimiter.
 * What stands above it, empty rows and repeats of it are passed over.
 */
export function readTable(text: string, isHeader: (cells: string[]) => boolean) {
  const lines = text.split(/[\r\n]+/)
  const delimiter = DELIMITERS.find(each => lines.some(line => isHeader(line.split(each))))
  const rows = delimiter ? parseRows(text, delimiter) : []
  const header = rows.find(row => isHeader(row.cells))
  return (
    header && {
      header,
      rows: rows
        .slice(header.number)
        .filter(({ cells }) => cells.some(Boolean) && !isHeader(cells)),
    }
  )
}
