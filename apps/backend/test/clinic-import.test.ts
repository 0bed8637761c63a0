import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { afterAll, expect, it } from 'vitest'
import { readClinics } from '../src/cli/clinic-file'
import { commands } from '../src/cli/commands'
import { addClinic } from './support/community'
import { bristol } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const folder = await mkdtemp(join(tmpdir(), 'clinics-'))
afterAll(() => rm(folder, { recursive: true }))

async function importFile(content: string | Buffer) {
  const path = join(folder, 'clinics.csv')
  await writeFile(path, content)
  return commands.get('import-clinics').run(server.parts, path)
}

const listed = async (point = bristol) =>
  (await server.guest().listClinics({ ...point, radiusKm: 50 })).items

const HEADER = 'name,address,lat,lng,phone,hours'

const clinics = [
  {
    name: 'Harbour "24h" Vets',
    address: '1 Quay St, Bristol',
    lat: 51.45,
    lng: -2.6,
    phone: '01174960001',
    hours: 'Mon–Fri 8–18;\nSat 9–12',
  },
  {
    name: 'Clínica Felina',
    address: '2 Hill Rd',
    lat: 51.4712,
    lng: -2.6123,
    phone: null,
    hours: null,
  },
]

it('reads the same clinics however a spreadsheet saved them', () => {
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    decimalMark: fc.constantFrom('.', ','),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    above: fc.subarray(['Vets, by name; 2027', '', 'Source: "council" list']),
    hasEmptyRows: fc.boolean(),
    isUpperCase: fc.boolean(),
    columns: fc.shuffledSubarray(HEADER.split(','), { minLength: 6 }),
  })
  fc.assert(
    fc.property(style, ({ delimiter, decimalMark, lineEnd, above, columns, ...flags }) => {
      function cellOf(value: string | number | null) {
        const text =
          typeof value === 'number' ? String(value).replace('.', decimalMark) : (value ?? '')
        return text.includes(delimiter) || /["\n]/.test(text)
          ? `"${text.replaceAll('"', '""')}"`
          : text
      }
      const header = columns.map(title => (flags.isUpperCase ? title.toUpperCase() : title))
      const gap = flags.hasEmptyRows ? ['', delimiter.repeat(5)] : []
      const rows = clinics.flatMap(clinic => [
        ...gap,
        columns.map(column => cellOf(clinic[column])).join(delimiter),
      ])
      const file = [...above, header.join(delimiter), ...rows, ...gap].join(lineEnd)
      expect(readClinics(file).clinics).toEqual(clinics)
    }),
    { seed: 2027, numRuns: 200 }
  )
})

const GOOD_START = `Vets\n\n${HEADER}\nGood Vets,1 High St,10.5,20.5,,\n`

it.each([
  [
    'a latitude out of range',
    `${GOOD_START}Bad Vets,2 High St,514545,-2.6,,`,
    /^Row 5: lat "514545": Use decimal degrees/,
  ],
  [
    'no longitude',
    `${GOOD_START}Bad Vets,2 High St,51.4,,,`,
    /^Row 5: lng "": Use decimal degrees/,
  ],
  ['no address', `${GOOD_START}Bad Vets,,51.4,-2.6,,`, /^Row 5: address "": Fill this in/],
  [
    'a phone number turned into a power of ten',
    `${GOOD_START}Bad Vets,2 High St,51.4,-2.6,4.41E+11,`,
    /^Row 5: phone "4.41E\+11"/,
  ],
  [
    'a comma without quotes',
    `${GOOD_START}Bad Vets,2 High St,51,4,-2,6,,9-5`,
    /^Row 5: It has more cells than the header/,
  ],
  [
    'an open quotation mark',
    `${GOOD_START}"Bad Vets,2 High St,51.4,-2.6,,`,
    /^Row 5: A quotation mark/,
  ],
  [
    'one clinic with two addresses',
    `${GOOD_START}Good Vets,9 Low St,10.5,20.5,,`,
    /^Row 5: Row 4 has this clinic with other details/,
  ],
  [
    'two columns for one thing',
    'name,address,lat,lng,Latitude\nA Vet,1 St,1,2,3',
    /^Row 1: Two columns hold the lat/,
  ],
  ['no header', 'Good Vets,1 High St,10.5,20.5,,', /^No row is a header/],
  ['no rows', HEADER, /^There are no rows/],
  [
    'another encoding',
    Buffer.from(`${GOOD_START}Clínica,2 St,1,2,,`, 'latin1'),
    /save it as "CSV UTF-8"/,
  ],
])('names the cause and imports nothing from a file with %s', async (_, content, message) => {
  await expect(importFile(content)).rejects.toThrow(message)
  expect(await listed({ lat: 10.5, lng: 20.5 })).toEqual([])
})

it("adds nothing the second time, and undoes no moderator's work", async () => {
  const ruth = await server.moderator()
  await addClinic(ruth, { name: 'Clinica Felina', lat: 51.4713, lng: -2.6124 })
  const file = [
    '\uFEFFName;Address;Latitude;Longitude;Phone;Website',
    "Harbour Vets;1 Quay St;51,45;-2,6;'0117 496 0001;example.com",
    'Hill Vets;3 Hill Rd;51,46;-2,61',
    'Clínica Felina;2 Hill Rd;51,4712;-2,6123;;',
  ].join('\r\n')
  expect(await importFile(file)).toBe(
    'Clinics added: 2. Already known: 1. Columns not read: Website.'
  )

  const [harbour, hill] = await listed()
  expect(harbour).toMatchObject({
    name: 'Harbour Vets',
    lat: 51.45,
    lng: -2.6,
    phone: '01174960001',
  })
  await ruth.api.correctClinic({ ...harbour, name: 'Quayside Vets', reason: 'Renamed' })
  await ruth.api.removeClinic({ id: hill.id, reason: 'Closed down' })

  expect(await importFile(file)).toMatch('Clinics added: 0. Already known: 3.')
  expect((await listed()).map(clinic => clinic.name)).toEqual(['Quayside Vets', 'Clinica Felina'])
})
