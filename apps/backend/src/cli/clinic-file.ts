import { clinicInput, issuesIn } from '@whiskerhood/shared'
import { z } from 'zod'
import { importKeyOf, type NewClinic } from '../services/clinics/import'
import { badFile, readTable, type SheetRow } from './spreadsheet'

const PROBLEMS_SHOWN = 20

type Column = keyof NewClinic

/** Each column's titles, in small letters and without spaces or punctuation. */
const titles: [Column, string[]][] = [
  ['name', ['name', 'clinic', 'clinicname']],
  ['address', ['address']],
  ['lat', ['lat', 'latitude']],
  ['lng', ['lng', 'lon', 'long', 'longitude']],
  ['phone', ['phone', 'phonenumber', 'tel', 'telephone']],
  ['hours', ['hours', 'openinghours']],
]

const requiredColumns: Column[] = ['name', 'address', 'lat', 'lng']

function columnOf(title: string): Column | undefined {
  const plain = title.toLowerCase().replace(/[^\p{L}\d]/gu, '')
  return titles.find(([, known]) => known.includes(plain))?.[0]
}

const isHeader = (cells: string[]) =>
  requiredColumns.every(column => cells.some(cell => columnOf(cell) === column))

/** Degrees never reach a thousand, so a comma can only be the decimal mark. */
function degreesCell(limit: number) {
  const advice = `Use decimal degrees from -${limit} to ${limit}, such as 51.4545.`
  return z
    .string()
    .overwrite(cell =>
      cell
        .replace(',', '.')
        .replace(/[\u2212\p{Pd}]/u, '-')
        .replace(/\s*°$/, '')
    )
    .regex(/^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i, advice)
    .transform(Number)
    .refine(degrees => Math.abs(degrees) <= limit, advice)
}

const rowSchema = clinicInput.extend({ lat: degreesCell(90), lng: degreesCell(180) })

/** People keep a number as typed by writing '0117… or ="0117…". */
const withoutTextMark = (cell: string) => cell.replace(/^="(.*)"$|^'(?=[\d+-])/, '$1')

/** A row's clinic, or what is wrong with it. */
function readRow({ cells }: SheetRow, header: string[]): NewClinic | string {
  if (cells.some((cell, index) => cell && index >= header.length)) {
    return 'It has more cells than the header. Put quotes around a value that holds the separator.'
  }
  const cellIn = (column: unknown) =>
    withoutTextMark(cells[header.findIndex(title => columnOf(title) === column)] ?? '')
  const given = Object.fromEntries(titles.map(([column]) => [column, cellIn(column)]))
  const { data, error } = rowSchema.safeParse(given, issuesIn('en'))
  if (data) return data
  return error.issues
    .map(
      ({ path: [column], message }) =>
        `${String(column)} "${cellIn(column).slice(0, 40)}": ${message}`
    )
    .join(' ')
}

/** Every clinic in a CSV file, or an error that names each bad row and its cause. */
export function readClinics(text: string): { clinics: NewClinic[]; unknownTitles: string[] } {
  const table = readTable(text, isHeader)
  if (!table) {
    throw badFile(`No row is a header with the columns ${requiredColumns.join(', ')}.`)
  }
  const header = table.header.cells
  const twice = header.map(columnOf).find((each, index, all) => each && all.indexOf(each) < index)
  if (twice) throw badFile(`Row ${table.header.number}: Two columns hold the ${twice}. Keep one.`)

  const found = new Map<string, { number: number; clinic: NewClinic }>()
  const problems: string[] = []
  for (const row of table.rows) {
    const clinic = readRow(row, header)
    if (typeof clinic === 'string') {
      problems.push(`Row ${row.number}: ${clinic}`)
      continue
    }
    const earlier = found.get(importKeyOf(clinic))
    if (!earlier) found.set(importKeyOf(clinic), { number: row.number, clinic })
    else if (JSON.stringify(earlier.clinic) !== JSON.stringify(clinic)) {
      problems.push(`Row ${row.number}: Row ${earlier.number} has this clinic with other details.`)
    }
  }

  const unshown = problems.splice(PROBLEMS_SHOWN).length
  if (unshown > 0) problems.push(`And ${unshown} more.`)
  if (problems.length > 0) throw badFile(problems.join('\n'))
  if (found.size === 0) throw badFile('There are no rows under the header.')
  return {
    clinics: [...found.values()].map(({ clinic }) => clinic),
    unknownTitles: header.filter(title => title && !columnOf(title)),
  }
}
