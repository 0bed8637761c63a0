import type { listingEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { deleteListing, setListingStatus } from '../services/listings/ending'
import { getListing, listMyListings } from '../services/listings/listings'
import { listMatches } from '../services/listings/matches'
import { createListing, editListing } from '../services/listings/publishing'
import { listSavedListings, saveListing, unsaveListing } from '../services/listings/saved'
import { listListingPins, listListings } from '../services/listings/search'
import type { Handlers } from './handlers'

export const createListingRoutes = ({ db, limits }: Parts): Handlers<typeof listingEndpoints> => ({
  listListings: ({ viewer, input }) => listListings(db, viewer?.id, input),
  listListingPins: ({ viewer, input }) => listListingPins(db, viewer?.id, input),
  listMyListings: ({ viewer, input }) => listMyListings(db, viewer.id, input),
  listSavedListings: ({ viewer, input }) => listSavedListings(db, viewer.id, input),
  listListingMatches: ({ viewer, input }) => listMatches(db, viewer?.id, input),
  getListing: ({ viewer, input }) => getListing(db, viewer?.id, input.id),
  createListing: ({ viewer, input }) => createListing({ db, limits }, viewer.id, input),
  editListing: ({ viewer, input }) => editListing(db, viewer.id, input),
  setListingStatus: ({ viewer, input }) => setListingStatus(db, viewer.id, input),
  deleteListing: ({ viewer, input }) => deleteListing(db, viewer.id, input.id),
  saveListing: ({ viewer, input }) => saveListing(db, viewer.id, input.id),
  unsaveListing: ({ viewer, input }) => unsaveListing(db, viewer.id, input.id),
})
