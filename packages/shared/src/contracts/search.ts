import type { EndpointGroup } from './endpoint'
import { lineField } from './fields'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'
import { postSchema } from './posts'

export const MAX_SEARCH_LENGTH = 100

const searchInput = pageInput.extend({ q: lineField({ min: 1, max: MAX_SEARCH_LENGTH }) })

export const searchEndpoints = {
  searchMembers: {
    summary: 'Find members by how the words of their name begin, ignoring case and accents',
    method: 'GET',
    path: '/members/search',
    access: 'member',
    input: searchInput,
    output: pageOf(memberSummarySchema),
  },
  searchPosts: {
    summary: 'Find the posts that hold every word, newest first, ignoring case and accents',
    method: 'GET',
    path: '/posts/search',
    access: 'member',
    input: searchInput,
    output: pageOf(postSchema),
  },
} satisfies EndpointGroup
