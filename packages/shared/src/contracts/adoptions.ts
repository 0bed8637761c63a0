import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { listingCardSchema } from './listings'
import { memberSummarySchema } from './members'
import { reasonField } from './moderation'
import { pageInput, pageOf } from './paging'

const adoptionSchema = z.object({
  id: idField.meta({ description: 'The id of its listing.' }),
  listing: listingCardSchema,
  author: memberSummarySchema,
  adoptedAt: instantField,
})

export type Adoption = z.infer<typeof adoptionSchema>

export const adoptionEndpoints = {
  listAdoptions: {
    summary: 'List the adoptions that await confirmation, oldest first, except your own',
    method: 'GET',
    path: '/moderation/adoptions',
    access: 'moderator',
    input: pageInput,
    output: pageOf(adoptionSchema),
  },
  decideAdoption: {
    summary: 'Confirm an adoption, which earns its author the Rescuer badge, or decline to',
    method: 'PUT',
    path: '/moderation/adoptions/:id',
    access: 'moderator',
    input: z.object({ id: idField, confirmed: z.boolean(), reason: reasonField }),
  },
} satisfies EndpointGroup
