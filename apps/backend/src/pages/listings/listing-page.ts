import { hasErrorCode, listingPath, type Listing } from '@whiskerhood/shared'
import { Router, type Request } from 'express'
import qrcode from 'qrcode'
import type { Parts } from '../../parts'
import { getListing } from '../../services/listings/listings'
import { getOpenAppeal } from '../../services/sightings/appeals'
import { pageLanguageOf, sendPage } from '../render'
import { listingIdOf } from './listing-id'
import { wordsOf } from './listing-words'
import { blankSightingForm } from './sighting-form'

/** A number typed into the description is as public as the one in its own field. */
const showsPhone = ({ phone, description }: Listing) =>
  phone !== null || /(\d[\s().-]{0,3}){7}/.test(description)

/** A listing's public page and its poster. */
export function createListingPages({ db, settings }: Parts): Router {
  const findListing = (id: string) =>
    getListing(db, undefined, id).catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) throw error
    })

  function dataOf(listing: Listing, request: Request) {
    const words = wordsOf(listing, pageLanguageOf(request))
    return {
      listing,
      words,
      title: listing.name ? `${words.status}: ${listing.name}` : words.status,
      url: settings.publicUrl + listingPath(listing.id),
    }
  }

  return Router()
    .get('/listings/:id', async (request, response) => {
      const id = listingIdOf(request)
      const listing = await findListing(id)
      if (!listing) {
        const { kind } = await getOpenAppeal(db, undefined, id)
        return sendPage(response, 'listings/sighting-form', {
          ...blankSightingForm(id, kind),
          isUnderReview: true,
        })
      }
      const isOpen = listing.status === 'open'
      sendPage(response, 'listings/listing', {
        ...(isOpen && listing.kind !== 'adoption' && blankSightingForm(id, listing.kind)),
        ...dataOf(listing, request),
        isIndexed: isOpen && !showsPhone(listing),
      })
    })
    .get('/listings/:id/poster', async (request, response) => {
      const id = listingIdOf(request)
      const listing = await findListing(id)
      if (listing?.status !== 'open') {
        return response.redirect(`${listingPath(id)}?lang=${pageLanguageOf(request)}`)
      }
      const data = dataOf(listing, request)
      // A quarter of the code can be rained off or torn, and it still reads.
      const qrCode = await qrcode.toString(data.url, { type: 'svg', errorCorrectionLevel: 'Q' })
      sendPage(response, 'listings/poster', { ...data, qrCode })
    })
}
