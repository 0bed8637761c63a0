import type { operatorEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import type { Handlers } from './handlers'

export const createOperatorRoutes = ({ settings }: Parts): Handlers<typeof operatorEndpoints> => ({
  getOperator: () => Promise.resolve({ contactEmail: settings.contactEmail }),
})
