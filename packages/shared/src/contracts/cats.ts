import { z } from 'zod'
import { ageMonthsField, breedField, catNameField, editIdField, sexField } from './cat-fields'
import { dailyLogSchema, vaccinationSchema, weightSchema } from './cat-health'
import { dayField, pastDayField } from './day-fields'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { pageInput, pageOf } from './paging'
import { photoSchema } from './photos'

export const CAT_CHANGES_PAGE_SIZE = 1000

const catSchema = z
  .object({
    kind: z.literal('cat'),
    id: idField,
    name: z.string(),
    birthDate: dayField.nullable(),
    ageEstimate: z
      .object({ months: z.int(), on: dayField })
      .nullable()
      .meta({ description: 'How old it seemed on that day. A birth date outranks it.' }),
    breed: z.string().nullable(),
    sex: sexField,
    photo: photoSchema.nullable(),
    isPublic: z.boolean().meta({ description: "Whether it shows on its owner's profile." }),
    createdAt: instantField,
  })
  .meta({ id: 'Cat' })

export type Cat = z.infer<typeof catSchema>

const catRecordSchema = z.discriminatedUnion('kind', [
  catSchema,
  vaccinationSchema,
  weightSchema,
  dailyLogSchema,
])

export type CatRecord = z.infer<typeof catRecordSchema>

const catInput = z.object({
  id: idField,
  name: catNameField,
  birthDate: pastDayField.nullish(),
  ageEstimate: z.object({ months: ageMonthsField, on: pastDayField }).nullish(),
  breed: breedField,
  sex: sexField.optional(),
  photoId: idField.nullish(),
  isPublic: z.boolean().optional(),
})

export const catEndpoints = {
  listCatChanges: {
    summary: 'List what has changed among your cats and their health records',
    method: 'GET',
    path: '/cats/changes',
    access: 'member',
    input: z.object({ after: z.coerce.number<number>().int().min(0).default(0) }),
    output: z.object({
      records: z.array(catRecordSchema),
      deletedIds: z.array(idField).meta({ description: 'A deleted cat takes its entries along.' }),
      revision: z.int().meta({ description: 'Send it as `after` next time.' }),
      hasMore: z.boolean(),
    }),
  },
  listMemberCats: {
    summary: "List a member's public cats, oldest first",
    method: 'GET',
    path: '/members/:id/cats',
    access: 'member',
    input: pageInput.extend({ id: idField }),
    output: pageOf(catSchema),
  },
  createCat: {
    summary: 'Add a cat. It is public unless you say otherwise',
    method: 'POST',
    path: '/cats',
    access: 'member',
    input: catInput,
    output: catSchema,
  },
  editCat: {
    summary: 'Change the given fields of your cat',
    method: 'PATCH',
    path: '/cats/:id',
    access: 'member',
    input: catInput.partial({ name: true }).extend({ editId: editIdField }),
    output: catSchema,
  },
  deleteCat: {
    summary: 'Delete your cat, with its health records',
    method: 'DELETE',
    path: '/cats/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
} satisfies EndpointGroup
