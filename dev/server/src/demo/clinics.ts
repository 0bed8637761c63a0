import { randomUUID } from 'node:crypto'
import { readClinics } from '@whiskerhood/backend/cli/clinic-file'
import { importClinics } from '@whiskerhood/backend/services/clinics/import'
import type { Sent } from '@whiskerhood/shared'
import type { Resident } from './accounts'
import type { Town } from './town'

/** Invented clinics, with phone numbers from the range that Ofcom keeps for fiction. */
const directory = `name;address;lat;lng;phone;hours
Harbourside Cat Clinic;4 Capstan Walk, Bristol;51.4478;-2.6012;0117 496 0101;"Mon–Fri 8:00–18:30
Sat 9:00–13:00"
Southville Veterinary Surgery;88 Tannery Road, Southville;51.4412;-2.6105;0117 496 0102;Mon–Sat 8:30–19:00
Redland Animal Hospital;2 Orchard Parade, Redland;51.4721;-2.6033;0117 496 0103;Open day and night
Easton Community Vets;31 Dyers Lane, Easton;51.4645;-2.5641;0117 496 0104;Tue–Sat 9:00–17:00
Avon Valley Vets;12 Weir Street, Keynsham;51.4139;-2.4975;0117 496 0105;Mon–Fri 8:00–18:00
Lighthouse Vets;7 Marina View, Portishead;51.4851;-2.7642;;`

const reviews: Record<string, [Resident, number, string?][]> = {
  'Harbourside Cat Clinic': [
    ['hana', 5, 'Cats only, so no barking in the waiting room. Miso slept through her booster.'],
    ['lucia', 4, 'Muy amables con Canela. Aparcar es difícil.'],
    ['maya', 5, 'They let Pepper stay in the bottom of her carrier for the whole check-up.'],
  ],
  'Southville Veterinary Surgery': [
    ['priya', 4, 'Good with foster kittens, and they ring back when they say they will.'],
    ['tom', 3, 'Kind vet, but we waited forty minutes.'],
  ],
  'Redland Animal Hospital': [
    ['kwame', 5, 'Saw Domino at two in the morning. Not cheap, but worth it.'],
  ],
  'Avon Valley Vets': [['kwame', 4]],
}

interface DemoRequest extends Omit<Sent<'requestClinic'>, 'id'> {
  by: Resident
  decision?: Omit<Sent<'decideClinicRequest'>, 'id'>
}

const requests: DemoRequest[] = [
  {
    by: 'maya',
    name: 'Pampered Paws',
    address: '5 Kiln Street, Bedminster',
    lat: 51.4391,
    lng: -2.6003,
    decision: { status: 'rejected', reason: 'This is a groomer, with no vet on site.' },
  },
  {
    by: 'maya',
    name: 'Totterdown Vets',
    address: '19 Steep Row, Totterdown',
    lat: 51.4418,
    lng: -2.5772,
    decision: { status: 'approved', reason: 'The details check out. Thank you!' },
  },
  {
    by: 'tom',
    name: 'Southville Vets',
    address: 'Tannery Road, Southville',
    lat: 51.4414,
    lng: -2.6101,
  },
  {
    by: 'maya',
    name: 'Bishopston Pet Practice',
    address: '140 Tram Road, Bishopston',
    lat: 51.4789,
    lng: -2.5901,
    phone: '0117 496 0106',
  },
]

export async function addClinics({ stack, residents, backdate }: Town): Promise<void> {
  const moderator = residents.ruth.api
  await importClinics(stack.parts.db, readClinics(directory).clinics)

  const { items } = await moderator.listClinics({ lat: 51.45, lng: -2.6, radiusKm: 25 })
  for (const { id: clinicId, name } of items) {
    for (const [by, stars, text] of reviews[name] ?? []) {
      await residents[by].api.writeReview({ clinicId, stars, text })
    }
  }
  await stack.parts.db.pool.query(`
    UPDATE reviews SET (created_at, updated_at) = (
      SELECT at, at FROM CAST(now() - coalesce(length(text), 9) * interval '5 hours' AS timestamptz) at)`)

  for (const [index, { by, decision, ...clinic }] of requests.entries()) {
    const { id } = await residents[by].api.requestClinic({ id: randomUUID(), ...clinic })
    await backdate('clinic_requests', id, (requests.length - index) * 900)
    if (decision) await moderator.decideClinicRequest({ id, ...decision })
  }
}
